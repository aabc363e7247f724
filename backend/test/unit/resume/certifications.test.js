import { expect, test } from "vitest";
import { readLines } from "../../support/resumeReading.js";

const HISTORY = "Experience\nBuyer, Elm Market, 2019 - 2021";

function readCertifications(...lines) {
  return readLines(...lines, HISTORY).certifications;
}

function readIds(...lines) {
  return readCertifications(...lines).map(({ certificationId }) => certificationId);
}

test("reads issue and expiry dates", () => {
  expect(
    readCertifications("Certifications", "ACLS, issued 03/2024, expires 03/2026"),
  ).toMatchObject([{ certificationId: "acls", issuedOn: "2024-03", expiresOn: "2026-03" }]);
});

test("lists a licence once for each state", () => {
  const licences = readCertifications(
    "Licenses",
    "Registered Nurse, Texas",
    "Registered Nurse, Ohio",
  );
  expect(licences.map(({ region }) => region)).toEqual(["US-TX", "US-OH"]);
});

test("splits a list on one line", () => {
  expect(readIds("Certifications: BLS, ACLS | PALS")).toEqual(["bls", "acls", "pals"]);
});

test.each([
  "Cheese Grading, Elm Guild, 2022",
  "Cheese Grading\nElm Guild\n2022",
  "- Cheese Grading\nElm Guild",
  "Cheese Grading by Elm Guild",
])("separates an unknown name from its issuer in %j", (text) => {
  expect(readCertifications("Certifications", text)).toMatchObject([
    { name: "Cheese Grading", issuer: "Elm Guild", certificationId: null },
  ]);
});

test("finds a credential after the person's name", () => {
  expect(readIds("Jo Reed, CPA")).toEqual(["cpa"]);
});

test.each([
  "CPA candidate",
  "Pursuing PMP certification",
  "Worked for a CPA firm",
  "Supervised RNs",
])("does not count %s as held", (text) => {
  expect(readIds("Summary", text)).toEqual([]);
});

test("does not take another vendor's abbreviation for a known credential", () => {
  expect(readCertifications("Certifications", "Citrix CCA")).toMatchObject([
    { certificationId: null },
  ]);
});

test("prefers the listing of a credential to its mention in the summary", () => {
  const certifications = readCertifications(
    "Summary",
    "Caring RN",
    "Education and Licenses",
    "RN License | Ohio",
  );
  expect(certifications).toMatchObject([{ certificationId: "rn", region: "US-OH" }]);
});

test("takes no credential from a skill about licences", () => {
  expect(readCertifications("Skills", "Software license management")).toEqual([]);
});
