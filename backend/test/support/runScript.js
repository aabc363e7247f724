import { execFile } from "node:child_process";
import path from "node:path";

const SCRIPTS_DIRECTORY = path.join(import.meta.dirname, "../../scripts");

/** Runs a file of backend/scripts in a child process. Resolves to `{ exitCode, stdout, stderr }`. */
export function runScript(fileName, scriptArguments, environment) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [path.join(SCRIPTS_DIRECTORY, fileName), ...scriptArguments],
      { env: { ...process.env, ...environment } },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
