import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Runs `expo export` with `exportArguments` in `projectDirectory`, without the network. */
export async function runExpoExport(projectDirectory, exportArguments, environment = {}) {
  await promisify(execFile)("npx", ["expo", "export", ...exportArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...environment,
    },
  });
}
