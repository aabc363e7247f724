import { describe, expect, it } from "vitest";
import { findRegion } from "../../../src/reading/regions.js";

describe("findRegion", () => {
  it.each([
    ["California RN license", "US-CA"],
    ["Licensed in West Virginia", "US-WV"],
    ["Bar of Washington, D.C.", "US-DC"],
    ["CPA (TX)", "US-TX"],
    ["Active PA RN license", "US-PA"],
    ["Salem, OR", "US-OR"],
  ])("reads %j as %s", (text, expectedRegion) => {
    expect(findRegion(text)).toBe(expectedRegion);
  });

  it.each(["BLS OR ACLS", "Valid photo ID", "CT certification"])("finds no state in %j", (text) => {
    expect(findRegion(text)).toBeNull();
  });
});
