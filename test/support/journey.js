import { AxeBuilder } from "@axe-core/playwright";
import { afterAll, afterEach, expect } from "vitest";
import { startTestBackend } from "../../backend/test/support/testBackend.js";
import { launchBrowser } from "./browser.js";
import { startWebServer } from "./webServer.js";

const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 20_000;
const FAILING_IMPACTS = ["serious", "critical"];

// Chromium logs every refused or aborted request. Journeys cause those on purpose, but never a 500.
function isExpectedRequestFailure(text) {
  return text.startsWith("Failed to load resource") && !text.includes("status of 500");
}

/**
 * Starts a backend, the web build and Chromium for one test file. Await it at the file's top level.
 * After each test it closes the pages and fails the test if one of them logged an error.
 *
 * @param backendOptions Passed to `startTestBackend`.
 */
export async function startJourney(backendOptions) {
  const [backend, webServer, browser] = await Promise.all([
    startTestBackend(backendOptions),
    startWebServer(),
    launchBrowser(),
  ]);
  const pageErrors = [];

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors.splice(0), "console and page errors").toEqual([]);
  });

  afterAll(async () => {
    await browser.close();
    await Promise.all([webServer.stop(), backend.stop()]);
  });

  /**
   * Opens the app at `path` on a new device, signed in when `email` is given.
   *
   * @param options.isFirstRun Opens a device that has not been through the intro and tour.
   * @param options.storage Initial localStorage entries. Other options go to `browser.newContext`.
   */
  async function openPage({
    email,
    path = "/",
    isFirstRun = false,
    storage = {},
    ...contextOptions
  } = {}) {
    const tokenEntry = email && { "stepwell.token": (await backend.signIn(email)).token };
    const tourEntry = !isFirstRun && { "stepwell.device.tourDone": "true" };
    const entries = Object.entries({ ...tokenEntry, ...tourEntry, ...storage });
    const localStorage = entries.map(([name, value]) => ({ name, value }));
    const context = await browser.newContext({
      baseURL: webServer.url,
      viewport: PHONE_VIEWPORT,
      reducedMotion: "reduce",
      storageState: { cookies: [], origins: [{ origin: webServer.url, localStorage }] },
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
    context.on("console", (message) => {
      const isError = message.type() === "error" && !isExpectedRequestFailure(message.text());
      if (isError) pageErrors.push(message.text());
    });
    await context.addInitScript((apiUrl) => {
      globalThis.STEPWELL_API_URL = apiUrl;
    }, backend.url);

    const page = await context.newPage();
    await page.goto(path);
    return page;
  }

  /** Makes the backend unreachable from `page`. Returns a function that restores it. */
  async function blockBackend(page) {
    const urlPattern = `${backend.url}/**`;
    await page.route(urlPattern, (route) => route.abort());
    return () => page.unroute(urlPattern);
  }

  return { backend, openPage, blockBackend };
}

/** Fails when axe finds a serious or critical violation on `page`. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const failures = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(failures).toEqual([]);
}
