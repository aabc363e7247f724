// Entry of the child process. Parsing runs in a worker thread so that this thread stays free to
// watch the resident set size: a thread's heap limit does not cover buffers.
import { Worker } from "node:worker_threads";

const MEMORY_CHECK_INTERVAL_MS = 20;
const HEAP_SHARE_OF_LIMIT = 0.6;
// Memory left over from one large file must not count against the next file.
const RESTART_SHARE_OF_LIMIT = 0.75;

const memoryLimitMb = Number(process.argv[2]);
const thread = new Worker(new URL("./parserThread.js", import.meta.url), {
  resourceLimits: { maxOldGenerationSizeMb: memoryLimitMb * HEAP_SHARE_OF_LIMIT },
});
let memoryTimer;

function getResidentMb() {
  return process.memoryUsage.rss() / 2 ** 20;
}

function reportMemoryLimit() {
  clearInterval(memoryTimer);
  process.send({ limit: "memory", needsRestart: true });
}

function checkMemory() {
  if (getResidentMb() > memoryLimitMb) reportMemoryLimit();
}

process.on("message", (request) => {
  memoryTimer = setInterval(checkMemory, MEMORY_CHECK_INTERVAL_MS);
  thread.postMessage(request);
});

thread.on("message", (reply) => {
  clearInterval(memoryTimer);
  const needsRestart = getResidentMb() > memoryLimitMb * RESTART_SHARE_OF_LIMIT;
  process.send({ ...reply, needsRestart });
});

thread.on("error", (error) => {
  if (error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
  reportMemoryLimit();
});

// The IPC channel closes when the parent exits, even on SIGKILL.
process.on("disconnect", () => process.exit());
