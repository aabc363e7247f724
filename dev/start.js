// Usage: npm run dev | npm run dev:api
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { loadSettings } from "../backend/src/config/environment.js";
import { findDatabaseProblem, findPortProblem } from "./preflight.js";
import { DEV_SETTING_DEFAULTS } from "./settings.js";

const DEFAULT_APP_PORT = 8081;
const APP_DIRECTORY = fileURLToPath(new URL("app", import.meta.url));

const require = createRequire(import.meta.url);
const settings = loadSettings({ defaults: DEV_SETTING_DEFAULTS });
const appPort = Number(process.env.APP_PORT || DEFAULT_APP_PORT);
const includesApp = !process.argv.includes("--api-only");

function startBackendProcess() {
  const serverArguments = includesApp ? [`http://localhost:${appPort}`] : [];
  const nodemon = require.resolve("nodemon/bin/nodemon.js");
  return spawn(
    process.execPath,
    [nodemon, "--config", "dev/nodemon.json", "dev/server.js", ...serverArguments],
    {
      stdio: ["ignore", "inherit", "inherit"],
    },
  );
}

function startExpoProcess() {
  const expo = require.resolve("expo/bin/cli", { paths: [APP_DIRECTORY] });
  return spawn(process.execPath, [expo, "start", "--port", appPort], {
    cwd: APP_DIRECTORY,
    stdio: "inherit",
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...process.env,
      EXPO_PUBLIC_API_PORT: settings.PORT,
    },
  });
}

const problem =
  (await findPortProblem("PORT", settings.PORT)) ??
  (includesApp ? await findPortProblem("APP_PORT", appPort) : null) ??
  (await findDatabaseProblem(settings.DATABASE_URL));
if (problem) {
  console.error(problem);
  process.exit(1);
}

const children = includesApp
  ? [startBackendProcess(), startExpoProcess()]
  : [startBackendProcess()];

function stopChildren() {
  // On SIGTERM nodemon would stop only its shell and leave the server running.
  for (const child of children) child.kill("SIGINT");
}

// Expo reads Ctrl-C from the terminal itself and exits, so one child's exit must stop the other.
for (const child of children) child.on("exit", stopChildren);
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stopChildren);
