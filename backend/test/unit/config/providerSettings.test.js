import { expect, test } from "vitest";
import { DEV_SETTING_DEFAULTS } from "../../../../dev/settings.js";
import { parseSettings } from "../../../src/config/settings.js";

test.each([
  [{ GOOGLE_CLIENT_ID: "client" }, "GOOGLE_CLIENT_SECRET: is required with GOOGLE_CLIENT_ID"],
  [{ APPLE_CLIENT_ID: "client" }, "PUBLIC_URL: is required with APPLE_CLIENT_ID"],
  [{ PUBLIC_URL: "http://api.example.com" }, "PUBLIC_URL: must be an https:// URL"],
])("%j is refused", (environment, expectedMessage) => {
  expect(() => parseSettings({ ...DEV_SETTING_DEFAULTS, ...environment })).toThrow(expectedMessage);
});
