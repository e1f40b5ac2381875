import {useRef, useState} from "react";
import {showError} from "../../../shared/lib/showError";

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Runs one long job at a time and shows its failure. `progress` is null between jobs, and else the
 * share that is done. A job is given the function that reports that share.
 */
export function useJob() {
  const [progress, setProgress] = useState(null);
  const running = useRef(false);

  function report(share) {
    setProgress(share);
    return letScreenDraw();
  }

  async function run(job) {
    if (running.current) return;
    running.current = true;
    try {
      await report(0);
      await job(report);
    } catch (error) {
      showError(error);
    }
    running.current = false;
    setProgress(null);
  }

  return {progress, run};
}
