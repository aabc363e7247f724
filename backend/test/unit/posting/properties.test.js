import fc from "fast-check";
import { expect, test } from "vitest";
import { extractPostingPage } from "../../../src/reading/posting/postingPage.js";
import { ReadingError } from "../../../src/reading/readingError.js";
import { indexByName, readRequirements, readText } from "./support.js";

const TOOLS = ["SQL", "Python", "Tableau", "QuickBooks", "Salesforce", "AutoCAD", "Figma", "Jira"];
const TEXT_FRAGMENTS = [
  ...TOOLS,
  ...`Requirements|Benefits|Nice to have|Duties:|or|and|such as|one of the following:|preferred|
    experience with|strong|3+ years|degree in|BS|RN license|Certified|Zentrova|retail|Analyst|sales|
    team player|,|.|(|)|/|;|:|-|•|**|😀`.split(/\|\s*/),
  "\n",
];
const HTML_FRAGMENTS =
  `<div>|</div>|<ul>|<li>|<ol type=i>|<form>|<h1>|<h2>|</h2>|<p hidden>|<a>|<title>|
  </html>|<body>|<iframe src=/jobs>|<!--|<|&amp;|Requirements|Similar jobs|Experience with SQL|null|
  <script type="application/ld+json">|</script>|{"@type":"JobPosting"}`.split(/\|\s*/);

const noisyText = fc
  .array(fc.tuple(fc.constantFrom(...TEXT_FRAGMENTS), fc.constantFrom(" ", " ", "")), {
    maxLength: 60,
    size: "max",
  })
  .map((parts) => `Analyst\n${parts.flat().join("")}`);

const requirementLines = fc.array(
  fc
    .tuple(
      fc.constantFrom("Experience with", "Strong knowledge of", "Familiarity with"),
      fc.constantFrom(...TOOLS),
      fc.constantFrom("in a team", "is a plus", "is required"),
    )
    .map((words) => words.join(" ")),
  { minLength: 1, maxLength: 8 },
);

function getImportances({ requirements }) {
  return indexByName(requirements, "importance");
}

test("every row highlights words that stand in the posting", () => {
  fc.assert(
    fc.property(noisyText, (text) => {
      const removeLayout = (words) => words.replace(/[\s*]/g, "");
      const { requirements, credentials } = readText(text);
      for (const {
        evidence: [quote],
      } of [...requirements, ...credentials]) {
        expect(quote.end).toBeGreaterThan(quote.start);
        expect(removeLayout(text)).toContain(
          removeLayout(quote.text.slice(quote.start, quote.end)),
        );
      }
    }),
  );
});

test("no skill is in two rows", () => {
  fc.assert(
    fc.property(noisyText, (text) => {
      const names = readText(text).requirements.flatMap(({ anyOf }) =>
        anyOf.map(({ name }) => name),
      );
      expect(names).toEqual([...new Set(names)]);
    }),
  );
});

test("line endings, bullets and lost breaks do not change the result", () => {
  const separator = fc.constantFrom("\r\n", "\r", "\n\n", "\n- ", "\n\t• ", " • ", ". ", "");
  fc.assert(
    fc.property(requirementLines, separator, (lines, lineBreak) => {
      expect(getImportances(readRequirements(lines.join(lineBreak)))).toEqual(
        getImportances(readRequirements(...lines)),
      );
    }),
  );
});

test("the order of the lines does not change the result", () => {
  fc.assert(
    fc.property(requirementLines, (lines) => {
      expect(getImportances(readRequirements(...lines.toReversed()))).toEqual(
        getImportances(readRequirements(...lines)),
      );
    }),
  );
});

test("malformed markup gives a result or a ReadingError", () => {
  const markup = fc.array(fc.constantFrom(...HTML_FRAGMENTS), { maxLength: 40, size: "max" });
  fc.assert(
    fc.property(markup, (parts) => {
      try {
        const page = extractPostingPage(parts.join(""));
        return Boolean(page.text ?? page.frameUrl);
      } catch (error) {
        return error instanceof ReadingError;
      }
    }),
  );
});
