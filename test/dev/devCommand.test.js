// Metro's dev server bundles differently from an export, so the journeys don't cover it.
import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { afterAll, expect, test, vi } from "vitest";
import { loadSettings } from "../../backend/src/config/environment.js";
import { replaceDatabaseName, runServerStatement } from "../../dev/database.js";
import { probePort } from "../../dev/ports.js";
import { DEV_SETTING_DEFAULTS } from "../../dev/settings.js";
import { launchBrowser } from "../support/browser.js";

const STARTUP_TIMEOUT_MS = 240_000;

const settings = loadSettings({ names: ["DATABASE_URL"], defaults: DEV_SETTING_DEFAULTS });
const databaseName = `stepwell_test_${randomBytes(4).toString("hex")}`;
const databaseUrl = replaceDatabaseName(settings.DATABASE_URL, databaseName);
const ports = await Promise.all([probePort(), probePort()]);
const [apiPort, appPort] = ports;

const devProcess = spawn(process.execPath, ["dev/start.js"], {
  env: {
    ...process.env,
    NODE_ENV: "development",
    DATABASE_URL: databaseUrl,
    PORT: apiPort,
    APP_PORT: appPort,
  },
  stdio: ["ignore", "ignore", "inherit"],
});
const exitPromise = once(devProcess, "exit");
const browser = await launchBrowser();

afterAll(async () => {
  devProcess.kill();
  await Promise.all([exitPromise, browser.close()]);
  await runServerStatement(databaseUrl, "DROP DATABASE IF EXISTS ?? WITH (FORCE)", [databaseName]);
});

function waitForResponse(url) {
  return vi.waitFor(() => fetch(url), { timeout: STARTUP_TIMEOUT_MS, interval: 500 });
}

test("the API starts on a database that didn't exist", async () => {
  const response = await waitForResponse(`http://localhost:${apiPort}/health`);

  expect(response.status).toBe(200);
});

test("the printed address opens the intro", async () => {
  await waitForResponse(`http://localhost:${appPort}`);
  const page = await browser.newPage();
  page.setDefaultTimeout(STARTUP_TIMEOUT_MS);

  await page.goto(`http://localhost:${appPort}`);

  expect(await page.getByRole("button", { name: "I already have an account" }).isEnabled()).toBe(
    true,
  );
});

test("an interrupt frees both ports", async () => {
  devProcess.kill("SIGINT");
  await exitPromise;

  await expect
    .poll(() => Promise.all(ports.map((port) => probePort(port))), { timeout: 10_000 })
    .toEqual(ports);
});
