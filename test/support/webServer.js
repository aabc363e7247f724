import { once } from "node:events";
import express from "express";
import { WEB_BUILD_DIRECTORY } from "./webBuildSetup.js";

/** Serves the web export on a free port, with index.html for every screen's address. */
export async function startWebServer() {
  const server = express()
    .use(express.static(WEB_BUILD_DIRECTORY))
    .use((_request, response) => response.sendFile("index.html", { root: WEB_BUILD_DIRECTORY }))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => once(server.close(), "close"),
  };
}
