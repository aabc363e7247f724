/** Waits until a record of the device's storage contains `text`. */
export function waitUntilStored(page, text) {
  return page.waitForFunction(
    (expected) => Object.values(globalThis.localStorage).some((value) => value.includes(expected)),
    text,
  );
}
