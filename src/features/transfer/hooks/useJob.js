import {useState} from "react";
import {useSubmit} from "../../../shared/hooks/useSubmit";

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Runs one long job at a time and shows its failure. `progress` is null between jobs, and else the
 * share that is done. A job is given the function that reports that share.
 */
export function useJob() {
  const [progress, setProgress] = useState(null);

  function report(share) {
    setProgress(share);
    return letScreenDraw();
  }

  async function save(job) {
    try {
      await report(0);
      await job(report);
    } finally {
      setProgress(null);
    }
    // The screen stays open for the next job.
    return false;
  }

  return {progress, run: useSubmit({save}).submit};
}
