// Keeps the records' spare file close behind the storage.
import {writeDataFile} from "../../domain/dataFile";
import {reportError} from "../crashReports";
import {createTaskQueue} from "../taskQueue";
import {readSpareFile, writeSpareFile} from "./spareFile";

const DELAY_MS = 5000;
const RETRY_MS = 60000;

const enqueue = createTaskQueue();
let unwritten = null;
let timer;

function flushIn(milliseconds) {
  clearTimeout(timer);
  timer = setTimeout(flushSpareCopy, milliseconds);
}

export const readSpareCopy = () => readSpareFile("records");

/** Call it after every save, and after a load, since the app may have ended before the last copy. */
export function scheduleSpareCopy(records) {
  unwritten = records;
  flushIn(DELAY_MS);
}

/** Writes the spare copy now, if one is waiting. It never rejects, and retries what fails. */
export const flushSpareCopy = () =>
  enqueue(async () => {
    const records = unwritten;
    if (!records) return;
    clearTimeout(timer);
    try {
      await writeSpareFile("records", writeDataFile(records));
      if (unwritten === records) unwritten = null;
    } catch (error) {
      reportError(error);
      flushIn(RETRY_MS);
    }
  });
