import { MessageChannel, Worker } from "node:worker_threads";
import { createPageError } from "../reading/posting/page/pageError.js";

const THREAD_ENTRY = new URL("./pageReaderThread.js", import.meta.url);
const HEAP_LIMIT_MB = 256;

/**
 * Downloads and extracts postings in a worker thread, since a large page would block the event
 * loop. `readPage(url)` resolves to `{ text, title, employer }` or rejects with a ReadingError.
 * The thread starts on first use, is replaced if it dies, and never keeps the process alive.
 *
 * @param fetcherOptions as for `createPageFetcher`
 */
export function createPageReader(logger, fetcherOptions = {}) {
  let thread = null;

  function startThread() {
    const worker = new Worker(THREAD_ENTRY, {
      workerData: fetcherOptions,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
    });
    worker.on("error", (error) => logger.error({ err: error }, "page reader thread failed"));
    worker.on("exit", () => (thread = null));
    worker.unref();
    return worker;
  }

  function readPage(url) {
    thread ??= startThread();
    const { port1: receivingPort, port2: replyPort } = new MessageChannel();
    thread.postMessage({ url, replyPort }, [replyPort]);
    return new Promise((resolve, reject) => {
      receivingPort.on("message", ({ posting, failure }) =>
        posting ? resolve(posting) : reject(createPageError(failure)),
      );
      receivingPort.on("close", () => reject(createPageError("The thread exited")));
    });
  }

  return { readPage };
}
