// Longer than the language model's deadline, so that requests in flight can finish.
const SHUTDOWN_TIMEOUT_MS = 40_000;

/** Calls `stop` on the first SIGINT or SIGTERM, then exits. */
export function stopOnSignal(stop, logger) {
  let isStopping = false;

  async function handleSignal(signal) {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, "shutting down");
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "shutdown timed out");
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await stop();
    process.exit(0);
  }

  process.on("SIGINT", handleSignal);
  process.on("SIGTERM", handleSignal);
}
