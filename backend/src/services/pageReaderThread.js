// Entry of the page reader's thread: answers each request with `{ posting }` or `{ failure }`.
import { parentPort, workerData } from "node:worker_threads";
import { fetchPostingPage } from "../reading/posting/postingPage.js";
import { createPageFetcher } from "./pageFetcher.js";

const pageFetcher = createPageFetcher(workerData);

parentPort.on("message", async ({ url, replyPort }) => {
  try {
    replyPort.postMessage({ posting: await fetchPostingPage(url, pageFetcher) });
  } catch (error) {
    replyPort.postMessage({ failure: String(error.cause ?? error) });
  }
  replyPort.close();
});
