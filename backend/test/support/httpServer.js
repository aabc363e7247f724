import { once } from "node:events";
import http from "node:http";
import { onTestFinished } from "vitest";

/** Serves `handleRequest` on a free loopback port until the test ends. Returns the origin. */
export async function startHttpServer(handleRequest) {
  const server = http.createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
