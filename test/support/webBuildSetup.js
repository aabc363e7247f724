import path from "node:path";
import { runExpoExport } from "./expoExport.js";

const DEV_APP_DIRECTORY = path.join(import.meta.dirname, "../../dev/app");

export const WEB_BUILD_DIRECTORY = path.join(DEV_APP_DIRECTORY, "dist");

/** Vitest's global setup: one web export for all journeys. REUSE_WEB_BUILD=1 keeps the last one. */
export async function setup() {
  if (process.env.REUSE_WEB_BUILD) return;
  await runExpoExport(DEV_APP_DIRECTORY, [
    "--platform",
    "web",
    "--output-dir",
    WEB_BUILD_DIRECTORY,
  ]);
}
