import { expect, test } from "vitest";
import { readLines } from "../../support/resumeReading.js";

function readEducation(...lines) {
  return readLines("Education", ...lines).education;
}

test.each([
  ["degree first", "MBA\nElm University\n2018\nBS Biology\nOak College\n2012"],
  ["school first", "Elm University\t2018\nMBA\nOak College\t2012\nBS Biology"],
  ["dates first", "2016 - 2018\nMBA, Elm University\n2008 - 2012\nBS Biology, Oak College"],
  ["a table", "Degree\tInstitute\tYear\nMBA\tElm University\t2018\nBS Biology\tOak College\t2012"],
])("pairs degrees, schools and years with %s", (_description, text) => {
  expect(readEducation(text)).toMatchObject([
    { degree: "MBA", institution: "Elm University", level: "master", year: 2018 },
    { degree: "BS Biology", institution: "Oak College", subject: "Biology", year: 2012 },
  ]);
});

test("takes an abbreviation beside a degree as its school", () => {
  expect(readEducation("Elm University", "MSc Physics", "OIT", "BSc Physics")[1].institution).toBe(
    "OIT",
  );
});

test("keeps a faculty in its university's entry", () => {
  expect(readEducation("Elm University", "Oak School of Business", "BBA")).toHaveLength(1);
});

test("reads a major on its own line", () => {
  expect(readEducation("Elm College", "Associate's Degree", "Major: Welding")[0].subject).toBe(
    "Welding",
  );
});

test.each([
  ["Expected May 2027", true],
  ["2024 - 2028", true],
  ["2024 - Present", true],
  ["2020 - 2024", false],
])("a degree dated %s is in progress: %s", (dates, inProgress) => {
  expect(readEducation("BS Biology, Elm College", dates)).toMatchObject([{ inProgress }]);
});

test("finds a degree without a heading", () => {
  const { education } = readLines("Jo Reed", "B.S. Accounting, Elm University, 2018");
  expect(education).toMatchObject([{ degree: "B.S. Accounting", institution: "Elm University" }]);
});

test("does not give the next degree to an entry that names only a subject", () => {
  const education = readEducation(
    "Civil Engineering\nElm University\n2013 - 2017",
    "GED\nOak School\n2012",
  );
  expect(education).toMatchObject([{ subject: "Civil Engineering" }, { degree: "GED" }]);
});

test("takes no degree from other people's studies", () => {
  expect(readLines("Summary", "Advised PhD students.", "Skills", "Excel").education).toEqual([]);
});
