const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 20_000;

/**
 * Opens a browser context that stands for one phone, signed in when `token` is given.
 *
 * @param options.isFirstRun Opens a device that has not been through the intro and tour.
 * @param options.storage Initial localStorage entries. Other options go to `browser.newContext`.
 */
export async function openDevice(
  browser,
  { appUrl, apiUrl, token, isFirstRun = false, storage = {}, ...contextOptions },
) {
  const tokenEntry = token && { "stepwell.token": token };
  const tourEntry = !isFirstRun && { "stepwell.device.tourDone": "true" };
  const entries = Object.entries({ ...tokenEntry, ...tourEntry, ...storage });
  const localStorage = entries.map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: PHONE_VIEWPORT,
    reducedMotion: "reduce",
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript((url) => {
    globalThis.STEPWELL_API_URL = url;
  }, apiUrl);
  return context;
}
