import { expect, test } from "vitest";
import { readPosting } from "../../../src/reading/posting/readPosting.js";
import { splitIntoLines } from "../../../src/reading/posting/text/lines.js";
import { listNames, readBody, readRequirements, taxonomy } from "./support.js";

function listRowNames(...lines) {
  return listNames(readRequirements(...lines).requirements);
}

function listLines(text) {
  return splitIntoLines(text, taxonomy).map((line) => line.text);
}

test("keeps the only subject of a line", () => {
  expect(listRowNames("Knowledge of gemstones is a plus")).toEqual(["Gemstones"]);
});

test("completes a skill's name from the other members of its list", () => {
  expect(listRowNames("Solid understanding of typography and layout")).toContain("Layout design");
});

test("expands a shared head after a cue, although the last conjunct is unknown", () => {
  expect(listRowNames("Background in application and satellite security")).toContain(
    "Application security",
  );
});

test("lets a cue reach an ambiguous tool past 'using'", () => {
  expect(listRowNames("Python and SQL", "Proficiency in using airflow to run jobs")).toContain(
    "Airflow",
  );
});

test("reads an imperative as a requirement", () => {
  const { requirements } = readBody("Above all, be proficient in Photoshop.");
  expect(listNames(requirements)).toEqual(["Photoshop"]);
});

test("takes no tool from the employer's short name", () => {
  const text = "Server\nDuties\nServe every Tableau banquet\nRequirements\nFood safety knowledge";
  const { requirements } = readPosting({ text, employer: "Tableau Catering" }, taxonomy);
  expect(listNames(requirements)).not.toContain("Tableau");
});

test.each([
  ["Steady handsShifts end at 6 PMScaffold card", "Scaffold card"],
  ["Steady handsWrites drivers in CHardware debugging", "Hardware debugging"],
])("restores the line break after capitals in %j", (text, lastLine) => {
  expect(listLines(text).at(-1)).toBe(lastLine);
});

test("keeps a name that starts with capitals whole in a line that lost no breaks", () => {
  expect(listLines("Experience with QXAnalysis")).toHaveLength(1);
});
