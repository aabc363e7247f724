import { spawn } from "node:child_process";
import { once } from "node:events";
import readline from "node:readline";
import { fileURLToPath } from "node:url";

export const SERVER_PATH = fileURLToPath(new URL("../../server.js", import.meta.url));

/**
 * Runs the production entry on a free port and resolves once it has started.
 *
 * @returns `{ url, pid, stop(signal) }`; `stop` resolves to the exit code
 */
export async function startProductionProcess(environment) {
  const child = spawn(process.execPath, [SERVER_PATH], {
    env: { ...process.env, MODEL_URL: "", LOG_LEVEL: "info", PORT: "0", ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitPromise = once(child, "exit");

  const { port } = await new Promise((resolve, reject) => {
    readline.createInterface(child.stdout).on("line", (line) => {
      if (line.includes('"backend started"')) resolve(JSON.parse(line));
    });
    exitPromise.then(([code]) =>
      reject(new Error(`server.js exited with code ${code} before it started`)),
    );
  });

  async function stop(signal = "SIGTERM") {
    child.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  }
  return { url: `http://localhost:${port}`, pid: child.pid, stop };
}
