// Entry of the worker thread: answers each request with `{ resume }`, `{ refusal }` or `{ failure }`.
import { parentPort } from "node:worker_threads";
import { getResolvedPDFJS } from "unpdf";
import { extractDocument } from "../documents/extractDocument.js";
import { ReadingError } from "../readingError.js";
import { readResume } from "../resume/readResume.js";
import { loadTaxonomy } from "../skills/taxonomy.js";

const WARM_UP_TEXT =
  "Experience\nCashier, 2020 - 2021\nBuilt charts with Tableau, Chartwise and SQL";

const taxonomy = loadTaxonomy();

async function handleRequest({ buffer, now }) {
  try {
    const document = await extractDocument(Buffer.from(buffer));
    return { resume: readResume(document, taxonomy, { now }) };
  } catch (error) {
    if (!(error instanceof ReadingError)) return { failure: describeError(error) };
    return { refusal: { code: error.code, message: error.message } };
  }
}

// The description is logged, so it omits the error's message, which can quote the document.
function describeError(error) {
  return error.stack.replace(error.message, "");
}

parentPort.on("message", async (request) => parentPort.postMessage(await handleRequest(request)));
// PDF.js and the taxonomy's indexes load on first use, which must not fall to the first upload.
await getResolvedPDFJS();
readResume({ format: "text", text: WARM_UP_TEXT }, taxonomy);
parentPort.postMessage({ isReady: true });
