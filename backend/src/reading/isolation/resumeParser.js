import { fork } from "node:child_process";
import { once } from "node:events";
import { createRefusal } from "../documents/refusals.js";
import { ReadingError } from "../readingError.js";

const PROCESS_ENTRY = new URL("./parserProcess.js", import.meta.url);
const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_MEMORY_LIMIT_MB = 400;
const STARTUP_TIMEOUT_MS = 60_000;

/**
 * Starts a child process that reads resumes one at a time, and replaces it when it dies.
 *
 * `parse(buffer, { now })` resolves with the result of `readResume`. It rejects with a ReadingError
 * if the file is refused or exceeds `timeoutMs` or `memoryLimitMb` (resident set size), and with a
 * plain Error, which is worth a retry, if the process fails for any other reason.
 */
export function createResumeParser({
  timeoutMs = DEFAULT_TIMEOUT_MS,
  memoryLimitMb = DEFAULT_MEMORY_LIMIT_MB,
} = {}) {
  let parser = startParser(memoryLimitMb);
  let queue = Promise.resolve();
  let isClosed = false;

  async function restartParser() {
    await stopProcess(parser.child);
    if (!isClosed) parser = startParser(memoryLimitMb);
  }

  async function runRequest(request) {
    if (!parser.child.connected) await restartParser();
    if (isClosed) throw new Error("The resume parser is closed");

    const { isReady } = await parser.startup;
    const reply = isReady
      ? await sendRequest(parser.child, request, timeoutMs)
      : { failure: "the process did not start", needsRestart: true };
    if (reply.needsRestart) await restartParser();
    return unwrapReply(reply);
  }

  return {
    parse(buffer, { now = new Date() } = {}) {
      const result = queue.then(() => runRequest({ buffer, now }));
      queue = Promise.allSettled([result]).then(() => undefined);
      return result;
    },
    async close() {
      isClosed = true;
      await stopProcess(parser.child);
    },
    /** The id of the current child process, for monitoring. */
    get pid() {
      return parser.child.pid;
    },
  };
}

function startParser(memoryLimitMb) {
  const child = fork(PROCESS_ENTRY, [String(memoryLimitMb)], {
    // The process opens untrusted files, so it inherits no secrets and its output is discarded.
    env: {},
    stdio: ["ignore", "ignore", "ignore", "ipc"],
    execArgv: [],
    serialization: "advanced",
  });
  // A failed spawn or send is reported to the caller through the "close" event.
  child.on("error", () => child.kill("SIGKILL"));
  return { child, startup: waitForReply(child, STARTUP_TIMEOUT_MS) };
}

async function stopProcess(child) {
  if (child.kill("SIGKILL")) await once(child, "close");
}

function sendRequest(child, request, timeoutMs) {
  child.send(request);
  return waitForReply(child, timeoutMs);
}

// Never rejects: a timeout or an exit resolves as a reply too.
function waitForReply(child, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(settleReply, timeoutMs, { limit: "time", needsRestart: true });
    function handleClose(exitCode, signal) {
      settleReply({ failure: `the process exited with ${signal ?? exitCode}`, needsRestart: true });
    }
    function settleReply(reply) {
      clearTimeout(timer);
      child.off("message", settleReply).off("close", handleClose);
      resolve(reply);
    }
    child.on("message", settleReply).on("close", handleClose);
  });
}

function unwrapReply({ resume, refusal, limit, failure }) {
  if (resume) return resume;
  if (refusal) throw new ReadingError(refusal.code, refusal.message);
  if (limit) throw createRefusal(limit === "time" ? "parse_timeout" : "too_complex");
  throw new Error(`The resume parser failed: ${failure}`);
}
