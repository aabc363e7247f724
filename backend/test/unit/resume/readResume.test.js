import { Paragraph, Table, TableCell, TableRow } from "docx";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildDocx, packDocx } from "../../../../dev/documents/buildDocx.js";
import { buildPdf } from "../../../../dev/documents/buildPdf.js";
import { listSampleNames, readSample } from "../../../../dev/samples/samples.js";
import { formatRoles, readBuffer, readLines } from "../../support/resumeReading.js";

const BUYER_ROLE = "Buyer | Elm Market | 2019 | 2021";
const HISTORY = "Experience\nBuyer, Elm Market, 2019 - 2021";

function summarizeResume({ roles, education, certifications, skills }) {
  const levels = Object.fromEntries(skills.map(({ name, level }) => [name, level]));
  return { roles, education, certifications, levels };
}

function buildTable(...cells) {
  const children = cells.map(
    (texts) => new TableCell({ children: texts.map((text) => new Paragraph(text)) }),
  );
  return new Table({ rows: [new TableRow({ children })] });
}

describe.each(listSampleNames("resumes"))("the %s sample", (name) => {
  test.each([
    ["PDF", buildPdf],
    ["DOCX", buildDocx],
  ])("reads the same as %s and as text", async (_format, buildFile) => {
    const text = readSample("resumes", name);
    expect(summarizeResume(await readBuffer(await buildFile(text)))).toEqual(
      summarizeResume(readLines(text)),
    );
  });
});

describe("DOCX tables", () => {
  const entry = ["Buyer", "Elm Market", "Ordered stock for twelve stores."];

  test.each([
    ["left", [["2019 - 2021"], entry]],
    ["right", [entry, ["2019 - 2021", "Tulsa, OK"]]],
  ])("reads dates from a cell on the %s", async (_side, cells) => {
    const docx = await packDocx([new Paragraph("Experience"), buildTable(...cells)]);
    expect(formatRoles(await readBuffer(docx))).toEqual([BUYER_ROLE]);
  });
});

describe("text repair", () => {
  test.each([
    ["a ligature", "Ran the ofﬁce", "Ran the office"],
    ["a mismapped ligature", "Led markeƟng", "Led marketing"],
    ["twice-decoded UTF-8", "Ran a cafÃ©", "Ran a café"],
    ["a space before a hyphen", "Wrote Objective -c", "Wrote Objective-c"],
    ["terminal colour codes", "Ran the \u001b[32moffice\u001b[0m", "Ran the office"],
    ["letter spacing", "S T O R E M A N A G E R", "STORE MANAGER"],
    [
      "a wrapped bullet",
      "- Led the project\n  management office",
      "Led the project management office",
    ],
    ["a hyphenated word", "- Led recon-\n  ciliation", "Led reconciliation"],
    [
      "a compound at a line's end",
      "- Led cross-\n  functional teams",
      "Led cross-functional teams",
    ],
  ])("repairs %s", (_description, written, expected) => {
    expect(readLines(HISTORY, written).text.split("\n").at(-1)).toBe(expected);
  });

  test("reads text that lost its line breaks", () => {
    const text = `Jo Reed EXPERIENCE Buyer, Elm Market 2019 - 2021${" • Ordered fresh stock".repeat(15)} SKILLS Excel`;
    expect(formatRoles(readLines(text))).toEqual([BUYER_ROLE]);
  });

  test("reads columns that are aligned with spaces", () => {
    const resume = readLines(
      "SKILLS      EXPERIENCE",
      "Tableau     Buyer",
      "Excel       Elm Market, 2019 - 2021",
    );
    expect(formatRoles(resume)).toEqual([BUYER_ROLE]);
  });
});

describe("refusals", () => {
  test.each([
    ["job_posting", readSample("postings", "data-analyst")],
    [
      "job_posting",
      "Nurse\nEducation\nBSN preferred\nExperience\nTwo years of acute care required",
    ],
    ["cover_letter", "Dear Ms Lee,\nI have five years of experience with Excel, SQL and Tableau."],
    ["not_a_resume", "Lemon cake\nIngredients\nButter, sugar, eggs\nMethod\nBake for 45 minutes."],
    [
      "not_english",
      "Experiencia laboral\nContadora en una empresa de transporte, donde preparé los informes para el equipo y las cuentas del año",
    ],
  ])("refuses with %s (%#)", (code, text) => {
    expect(() => readLines(text)).toThrow(expect.objectContaining({ code }));
  });
});

test("gives valid levels, confidences and quotes for a resume's lines in any order", () => {
  const lines = readSample("resumes", "nurse").split("\n");
  fc.assert(
    fc.property(fc.shuffledSubarray(lines), (shuffledLines) => {
      const { text, skills } = readLines(HISTORY, "- Ordered stock.", ...shuffledLines);
      for (const { level, confidence, evidence } of skills) {
        expect(level > 0 && level <= 100 && confidence > 0 && confidence < 1).toBe(true);
        expect(
          evidence.every((quote) => text.includes(quote.text) && quote.end > quote.start),
        ).toBe(true);
      }
    }),
  );
});
