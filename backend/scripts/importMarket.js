import { FIGURE_FORMATS } from "../src/content/market/figureFormats.js";
import { importFigures } from "../src/content/market/importFigures.js";
import { runContentScript } from "./contentScript.js";

const KINDS = Object.keys(FIGURE_FORMATS);
const USAGE = `Usage: npm run market:import -- FILE... --kind KIND [--complete] [--dry-run] [--verbose]
Kinds: ${KINDS.join(", ")}`;

// The labels show the values as they were parsed, so that a dry run reveals a misread column.
const LABEL_FORMATTERS = {
  pay: ({ group, region, period, p25, p50, p75, currency, per }) =>
    `"${group}" ${region} ${period}: ${p25 ?? "-"} / ${p50} / ${p75 ?? "-"} ${currency} per ${per}`,
  demand: ({ group, region, quarter, value, unit }) =>
    `"${group}" ${region} ${quarter}: ${value} ${unit}`,
  promotion: ({ rank, medianYears }) => `from ${rank}: ${medianYears} years`,
};

await runContentScript({
  options: { kind: { type: "string" }, complete: { type: "boolean" } },
  getLabel: (figure) => LABEL_FORMATTERS[figure.kind](figure),
  applyChanges(context, { values, ...options }) {
    if (options.filePaths.length === 0 || !KINDS.includes(values.kind)) throw new Error(USAGE);
    return importFigures(context, { ...options, kind: values.kind, isComplete: values.complete });
  },
});
