// The npm script sets --heap-growing-percent: by default V8 lets garbage reach three times the live
// data before it collects.
import { importCourses } from "../src/content/courses/importCourses.js";
import { IMPORTERS } from "../src/content/courses/importers/importers.js";
import { runContentScript } from "./contentScript.js";

const USAGE = `Usage: npm run courses:import -- FILE... [--format NAME] [--complete] [--dry-run] [--verbose]
Formats: ${[...IMPORTERS.keys()].join(", ")}`;

await runContentScript({
  options: { format: { type: "string" }, complete: { type: "boolean" } },
  getLabel: ({ title, skills }) => `"${title}" [${skills.join(", ") || "no skill"}]`,
  applyChanges(context, { values, ...options }) {
    if (options.filePaths.length === 0) throw new Error(USAGE);
    return importCourses(context, {
      ...options,
      format: values.format,
      isComplete: values.complete,
    });
  },
});
