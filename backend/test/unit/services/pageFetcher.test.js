import { gzipSync } from "node:zlib";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { fetchPostingPage } from "../../../src/reading/posting/postingPage.js";
import { createPageFetcher } from "../../../src/services/pageFetcher.js";
import { startHttpServer } from "../../support/httpServer.js";

const PAGE_ERROR = {
  name: "ReadingError",
  message: "Couldn't read that page, paste the text instead.",
};

function sendHtml(response, body, headers) {
  response.writeHead(200, { "Content-Type": "text/html", ...headers }).end(body);
}

function sendRedirect(response, location) {
  response.writeHead(302, { Location: location }).end();
}

/** Starts a server and a fetcher that may reach it, and no other loopback origin. */
async function startAllowedSite(handleRequest, options) {
  const origin = await startHttpServer(handleRequest);
  return { origin, ...createPageFetcher({ allowedOrigins: [origin], ...options }) };
}

async function startPrivateSite() {
  const handleRequest = vi.fn((_request, response) => sendHtml(response, "private"));
  return { origin: await startHttpServer(handleRequest), handleRequest };
}

describe("fetchPage", () => {
  test("follows a redirect and reports the final address", async () => {
    const { origin, fetchPage } = await startAllowedSite((request, response) =>
      request.url === "/job" ? sendHtml(response, "<p>Cook</p>") : sendRedirect(response, "/job"),
    );
    expect(await fetchPage(origin)).toEqual({ html: "<p>Cook</p>", url: `${origin}/job` });
  });

  test.each([
    ["header", "", "text/html; charset=windows-1252"],
    ["meta tag", '<meta charset="windows-1252">', "text/html"],
  ])("decodes the charset named in the %s", async (_name, head, contentType) => {
    const body = Buffer.from(`${head}Caf\xe9\x92s`, "latin1");
    const { origin, fetchPage } = await startAllowedSite((_request, response) =>
      sendHtml(response, body, { "Content-Type": contentType }),
    );
    expect((await fetchPage(origin)).html).toBe(`${head}Café’s`);
  });

  test.each([
    ["an error status", (response) => response.writeHead(403).end(), /403/],
    [
      "a file that is no page",
      (response) => sendHtml(response, "", { "Content-Type": "image/png" }),
      /content type/,
    ],
    ["a redirect loop", (response) => sendRedirect(response, "/"), /redirects/],
    [
      "a redirect to another protocol",
      (response) => sendRedirect(response, "data:text/html,a"),
      /protocol/,
    ],
    [
      "a body that decompresses past the limit",
      (response) =>
        sendHtml(response, gzipSync("a".repeat(100_000)), { "Content-Encoding": "gzip" }),
      /maxContentLength/,
    ],
  ])("refuses %s", async (_name, respond, cause) => {
    const { origin, fetchPage } = await startAllowedSite(
      (_request, response) => respond(response),
      { maxBodyBytes: 1000 },
    );
    await expect(fetchPage(origin)).rejects.toMatchObject({
      ...PAGE_ERROR,
      cause: expect.stringMatching(cause),
    });
  });

  test("times out on a body that never ends", async () => {
    const { origin, fetchPage } = await startAllowedSite(
      (_request, response) => {
        const timer = setInterval(() => response.write("a"), 10);
        response.on("close", () => clearInterval(timer));
      },
      { timeoutMs: 100 },
    );
    await expect(fetchPage(origin)).rejects.toMatchObject(PAGE_ERROR);
  });

  test("refuses text that is no URL", async () => {
    await expect(createPageFetcher().fetchPage("not a link")).rejects.toMatchObject(PAGE_ERROR);
  });
});

describe("the public-address guard", () => {
  test.each(["127.0.0.1", "localhost", "2130706433", "[::ffff:127.0.0.1]"])(
    "sends no request to a loopback server addressed as %s",
    async (host) => {
      const { origin, handleRequest } = await startPrivateSite();
      const page = createPageFetcher().fetchPage(origin.replace("127.0.0.1", host));
      await expect(page).rejects.toMatchObject(PAGE_ERROR);
      expect(handleRequest).not.toHaveBeenCalled();
    },
  );

  test("checks the target of a redirect", async () => {
    const privateSite = await startPrivateSite();
    const { origin, fetchPage } = await startAllowedSite((_request, response) =>
      sendRedirect(response, privateSite.origin),
    );
    await expect(fetchPage(origin)).rejects.toMatchObject(PAGE_ERROR);
    expect(privateSite.handleRequest).not.toHaveBeenCalled();
  });

  test("ignores a proxy set in the environment", async () => {
    const proxy = await startPrivateSite();
    onTestFinished(() => vi.unstubAllEnvs());
    vi.stubEnv("http_proxy", proxy.origin).stubEnv("no_proxy", "").stubEnv("NO_PROXY", "");
    const { origin, fetchPage } = await startAllowedSite((_request, response) =>
      sendHtml(response, "direct"),
    );
    expect((await fetchPage(origin)).html).toBe("direct");
  });
});

describe("fetchPostingPage", () => {
  const posting = `<h1>Cook</h1><h2>Requirements</h2><p>${"Knife skills. ".repeat(8)}</p>`;

  test("reads the posting in a frame", async () => {
    const site = await startAllowedSite((request, response) =>
      sendHtml(response, request.url === "/jobs/7" ? posting : '<iframe src="jobs/7"></iframe>'),
    );
    expect(await fetchPostingPage(site.origin, site)).toMatchObject({ title: "Cook" });
  });

  test("refuses a page that frames itself", async () => {
    const site = await startAllowedSite((_request, response) =>
      sendHtml(response, '<iframe src="/jobs"></iframe>'),
    );
    await expect(fetchPostingPage(site.origin, site)).rejects.toMatchObject(PAGE_ERROR);
  });

  test("checks the address of a frame", async () => {
    const privateSite = await startPrivateSite();
    const site = await startAllowedSite((_request, response) =>
      sendHtml(response, `<iframe src="${privateSite.origin}/jobs"></iframe>`),
    );
    await expect(fetchPostingPage(site.origin, site)).rejects.toMatchObject(PAGE_ERROR);
    expect(privateSite.handleRequest).not.toHaveBeenCalled();
  });
});
