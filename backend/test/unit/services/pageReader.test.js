import { Worker } from "node:worker_threads";
import { expect, onTestFinished, test, vi } from "vitest";
import { createLogger } from "../../../src/config/logger.js";
import { createPageReader } from "../../../src/services/pageReader.js";
import { startHttpServer } from "../../support/httpServer.js";

const PAGE_ERROR = { name: "ReadingError", code: "unreadable_page" };
const logger = createLogger("silent");

/** Serves a posting whose title is the request's path. */
function sendPosting(request, response) {
  const title = request.url.slice("/".length);
  response.end(`<h1>${title}</h1><h2>Requirements</h2><p>${"Knife skills. ".repeat(8)}</p>`);
}

test("parallel reads each get their own page", async () => {
  const origin = await startHttpServer(sendPosting);
  const { readPage } = createPageReader(logger, { allowedOrigins: [origin] });

  const postings = await Promise.all([readPage(`${origin}/Cook`), readPage(`${origin}/Baker`)]);

  expect(postings).toMatchObject([{ title: "Cook" }, { title: "Baker" }]);
});

test("a private address is refused by default", async () => {
  const origin = await startHttpServer(sendPosting);

  await expect(createPageReader(logger).readPage(`${origin}/Cook`)).rejects.toMatchObject(
    PAGE_ERROR,
  );
});

test("a thread that dies fails its read and is replaced", async () => {
  const origin = await startHttpServer(sendPosting);
  const { readPage } = createPageReader(logger, { allowedOrigins: [origin] });
  const postMessage = vi.spyOn(Worker.prototype, "postMessage");
  onTestFinished(() => postMessage.mockRestore());
  const failure = readPage(`${origin}/Cook`).catch((error) => error);

  await postMessage.mock.contexts[0].terminate();

  expect(await failure).toMatchObject(PAGE_ERROR);
  expect(await readPage(`${origin}/Cook`)).toMatchObject({ title: "Cook" });
});
