import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";
import { getRenewal, mergeHeldCertifications } from "../certifications.js";

afterEach(() => vi.unstubAllEnvs());

describe("getRenewal", () => {
  test.each([
    [null, "permanent"],
    ["2028-02-01", "valid"],
    ["2028-01-31", "expiring"],
    ["2028-01-01", "expiring"],
    ["2027-12-31", "expired"],
  ])("on 1 January, an expiry of %s is %s", (expiresOn, expectedStatus) => {
    expect(getRenewal({ expiresOn }, new Date(2028, 0, 1, 12)).status).toBe(expectedStatus);
  });

  test("reminds at 9:00 local time 30 days ahead, across a clock change", () => {
    vi.stubEnv("TZ", "America/New_York");
    const { reminderAt } = getRenewal({ expiresOn: "2028-03-31" }, new Date(2028, 0, 1));
    expect(reminderAt.toISOString()).toBe("2028-03-01T14:00:00.000Z");
  });

  test("never gives a reminder in the past", () => {
    const times = fc.date({
      min: new Date(2028, 1, 25),
      max: new Date(2028, 2, 5),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(times, (now) => {
        const { reminderAt } = getRenewal({ expiresOn: "2028-03-31" }, now);
        expect(reminderAt === null || reminderAt > now).toBe(true);
      }),
    );
  });
});

describe("mergeHeldCertifications", () => {
  const recordedLicence = { certificationId: "rn", region: "US-TX", expiresOn: "2030-01-01" };

  test("prefers the recorded entry to the resume's", () => {
    expect(mergeHeldCertifications([recordedLicence], [{ certificationId: "rn" }])).toEqual([
      recordedLicence,
    ]);
  });

  test("keeps the resume's licence from another state", () => {
    const resumeLicence = { certificationId: "rn", region: "US-CA" };
    expect(mergeHeldCertifications([recordedLicence], [resumeLicence])).toContain(resumeLicence);
  });
});
