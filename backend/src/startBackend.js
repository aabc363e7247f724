import { once } from "node:events";
import http from "node:http";
import { createApp } from "./app.js";
import { closeContext, openContext } from "./context.js";
import { startWorkers } from "./workers/startWorkers.js";

async function startApi(context, extraRouters) {
  const server = http.createServer(createApp(context, extraRouters));
  server.listen(context.settings.PORT);
  await once(server, "listening");
  return {
    port: server.address().port,
    // Requests in flight finish; idle keep-alive connections close at once.
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

/**
 * Starts the API, the workers or both, as `settings.PROCESS_ROLE` says.
 *
 * @param services what the entry point hands in; see `openContext`
 * @param extraRouters public routers by mount path
 * @param beforeStart awaited with the context before the workers and the API start
 */
export async function startBackend({ settings, services, extraRouters, beforeStart }) {
  const context = await openContext(settings, services);
  await beforeStart?.(context);
  const workers = settings.PROCESS_ROLE === "api" ? null : await startWorkers(context);
  const api = settings.PROCESS_ROLE === "worker" ? null : await startApi(context, extraRouters);
  context.logger.info({ role: settings.PROCESS_ROLE, port: api?.port }, "backend started");

  async function stop() {
    await Promise.all([api?.stop(), workers?.stop()]);
    await closeContext(context);
  }
  return { context, port: api?.port, stop };
}
