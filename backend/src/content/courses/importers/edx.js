import { normalizeLabel } from "../../spreadsheet.js";

/** The export writes a list as Python does: `['A', 'B']`. */
function parsePythonList(text = "") {
  return [...text.matchAll(/'([^']*)'|"([^"]*)"/g)].map((match) => match[1] ?? match[2]);
}

export const edxImporter = {
  columns: {
    title: { required: true },
    marketingUrl: { required: true },
    product: { required: true },
    level: {},
    language: {},
    skill: {},
    weeksToComplete: { type: "number" },
  },
  toListing: (row) => ({
    provider: "edx",
    title: row.title,
    url: row.marketingUrl,
    level: parsePythonList(row.level)[0],
    weeks: row.weeksToComplete || null,
    topics: parsePythonList(row.skill),
    // Only a single course can be audited for free.
    ...(normalizeLabel(row.product ?? "") !== "course" && {
      pricing: "one-time",
      format: "program",
    }),
  }),
  getLanguage: (row) => parsePythonList(row.language)[0],
};
