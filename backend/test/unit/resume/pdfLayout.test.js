import { expect, test } from "vitest";
import { buildPositionedPdf } from "../../../../dev/documents/buildPdf.js";
import { formatRoles, readBuffer } from "../../support/resumeReading.js";

const LINE_PITCH = 14;
const DUTY = "• Ordered stock for twelve stores and negotiated prices with suppliers";
const MAIN_COLUMN = ["EXPERIENCE", "Buyer", "Elm Market", "2019 - 2021", DUTY];
const SIDEBAR = ["SKILLS", "Excel", "Tableau", "HOBBIES", "Photography"];
const BUYER_ROLE = "Buyer | Elm Market | 2019 | 2021";

/** Returns fragments for `texts`, one under the other; "" leaves a row blank. Capitals are bold. */
function buildColumn(left, texts) {
  return texts.map((text, index) => ({
    text,
    left,
    baseline: 80 + index * LINE_PITCH,
    isBold: /^[A-Z ]+$/.test(text),
  }));
}

async function readPages(...pages) {
  return readBuffer(await buildPositionedPdf(pages));
}

test.each([
  ["left", 40, 200],
  ["right", 440, 40],
])(
  "reads a %s sidebar apart from the main column, though drawn row by row",
  async (_side, sidebarLeft, mainLeft) => {
    const fragments = [...buildColumn(sidebarLeft, SIDEBAR), ...buildColumn(mainLeft, MAIN_COLUMN)];
    const { text } = await readPages(
      fragments.sort((first, second) => first.baseline - second.baseline),
    );
    expect(text).toBe([...MAIN_COLUMN, ...SIDEBAR].join("\n").replace("• ", ""));
  },
);

test("continues the main column on the next page, past the sidebar", async () => {
  const resume = await readPages(
    [...buildColumn(40, MAIN_COLUMN), ...buildColumn(440, SIDEBAR)],
    buildColumn(40, ["Cashier", "Oak Market", "2016 - 2018"]),
  );
  expect(formatRoles(resume)).toEqual([BUYER_ROLE, "Cashier | Oak Market | 2016 | 2018"]);
});

test("keeps a rail of wrapped dates with its entries", async () => {
  const resume = await readPages([
    ...buildColumn(40, ["", "2019 -", "2021", "", "", "2016 -", "2018"]),
    ...buildColumn(140, ["EXPERIENCE", "Buyer", "Elm Market", DUTY, "", "Cashier", "Oak Market"]),
  ]);
  expect(formatRoles(resume)).toEqual([BUYER_ROLE, "Cashier | Oak Market | 2016 | 2018"]);
});

test("reads wrapped headings in a rail", async () => {
  const { text } = await readPages([
    ...buildColumn(40, ["WORK", "EXPERIENCE", "", "SKILLS"]),
    ...buildColumn(160, ["Buyer, Elm Market", DUTY, "", "Excel"]),
  ]);
  expect(text).toMatch(/^WORK EXPERIENCE\nBuyer, Elm Market\nOrdered .*\nSKILLS\nExcel$/);
});

test("moves dates that stand beside a bullet to the entry's header", async () => {
  const resume = await readPages([
    ...buildColumn(40, ["EXPERIENCE", "Elm Market, Buyer", DUTY]),
    ...buildColumn(480, ["", "Tulsa, OK", "2019 - 2021"]),
  ]);
  expect(formatRoles(resume)).toEqual([BUYER_ROLE]);
});

test("does not take centred headings and right-aligned dates for a column", async () => {
  const resume = await readPages([
    ...buildColumn(40, ["", "Buyer", "Elm Market", "", "BS Biology", "Oak College"]),
    ...buildColumn(274, ["EXPERIENCE", "", "", "EDUCATION"]),
    ...buildColumn(520, ["", "2019 - 2021", "Tulsa, OK", "", "2014 - 2018", "Salem, OR"]),
  ]);
  expect(formatRoles(resume)).toEqual([BUYER_ROLE]);
});

test("separates title and employer at a change of font", async () => {
  const resume = await readPages([
    ...buildColumn(40, ["EXPERIENCE", "", "2019 - 2021", DUTY]),
    { text: "Buyer", left: 40, baseline: 94, isBold: true },
    { text: "Elm Market", left: 71, baseline: 94 },
  ]);
  expect(formatRoles(resume)).toEqual([BUYER_ROLE]);
});

test("joins a name that wraps in a narrow column", async () => {
  const { education } = await readPages(
    buildColumn(40, ["EDUCATION", "AAS Welding", "Elm River Valley Area", "Community College"]),
  );
  expect(education).toMatchObject([{ institution: "Elm River Valley Area Community College" }]);
});

test("drops page numbers and a repeated header", async () => {
  const { text } = await readPages(
    buildColumn(40, ["Jo Reed", ...MAIN_COLUMN, "Page 1 of 2"]),
    buildColumn(40, ["Jo Reed", ...SIDEBAR, "Page 2 of 2"]),
  );
  expect(text.match(/Jo Reed|Page/g)).toEqual(["Jo Reed"]);
});
