import { AxeBuilder } from "@axe-core/playwright";
import { afterAll, afterEach, expect } from "vitest";
import { startTestBackend } from "../../backend/test/support/testBackend.js";
import { launchBrowser } from "./browser.js";
import { openDevice } from "./device.js";
import { startWebServer } from "./webServer.js";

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
   * Other options go to `openDevice`.
   */
  async function openPage({ email, path = "/", ...deviceOptions } = {}) {
    const context = await openDevice(browser, {
      appUrl: webServer.url,
      apiUrl: backend.url,
      token: email && (await backend.signIn(email)).token,
      ...deviceOptions,
    });
    context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
    context.on("console", (message) => {
      const isError = message.type() === "error" && !isExpectedRequestFailure(message.text());
      if (isError) pageErrors.push(message.text());
    });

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
