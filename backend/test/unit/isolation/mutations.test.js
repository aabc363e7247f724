import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { afterAll, expect, test } from "vitest";
import { buildDocx } from "../../../../dev/documents/buildDocx.js";
import { buildPdf } from "../../../../dev/documents/buildPdf.js";
import { createResumeParser } from "../../../src/reading/isolation/resumeParser.js";

const TEXT = `Jo Reed
EXPERIENCE
Staff Accountant, Elm Freight\tMar 2019 - Present
- Reconciled accounts in Excel
EDUCATION
BS Accounting, Oak University, 2018`;
const ACCEPTED_OUTCOMES = [
  ...["result", "damaged_file", "empty_file", "no_text"],
  ...["unsupported_type", "unpacks_too_large", "not_a_resume", "not_english"],
];

const [pdf, docx] = await Promise.all([buildPdf(TEXT), buildDocx(TEXT)]);
const documentXml = unzipSync(docx)["word/document.xml"];
const editsArbitrary = fc.array(
  fc.record({
    position: fc.noBias(fc.nat()),
    deleteCount: fc.nat(4),
    bytes: fc.uint8Array({ maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 4 },
);

const parser = createResumeParser();
afterAll(() => parser.close());

function applyEdits(original, edits) {
  return edits.reduce((buffer, { position, deleteCount, bytes }) => {
    const offset = position % buffer.length;
    return Buffer.concat([
      buffer.subarray(0, offset),
      bytes,
      buffer.subarray(offset + deleteCount),
    ]);
  }, original);
}

test.each([
  [700, "a text file", (edits) => applyEdits(Buffer.from(TEXT), edits)],
  [700, "a PDF", (edits) => applyEdits(pdf, edits)],
  [300, "a DOCX archive", (edits) => applyEdits(docx, edits)],
  [
    300,
    "a DOCX's XML",
    (edits) => zipSync({ "word/document.xml": applyEdits(documentXml, edits) }),
  ],
])(
  "%i mutations of %s each give a result or a refusal",
  { timeout: 120_000 },
  async (numRuns, _name, buildFile) => {
    const property = fc.asyncProperty(editsArbitrary, async (edits) => {
      const outcome = await parser.parse(buildFile(edits)).then(
        () => "result",
        (error) => error.code ?? error.message,
      );
      expect(ACCEPTED_OUTCOMES).toContain(outcome);
    });
    await fc.assert(property, { numRuns, endOnFailure: true });
  },
);
