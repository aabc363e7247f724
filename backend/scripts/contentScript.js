import { parseArgs } from "node:util";
import { runInTransaction } from "../src/config/database.js";
import { formatReport } from "../src/content/changeReport.js";
import { loadTaxonomy } from "../src/reading/skills/taxonomy.js";
import { resolveArgumentPath } from "./argumentPath.js";
import { runDatabaseScript } from "./databaseScript.js";

const COMMON_OPTIONS = { "dry-run": { type: "boolean" }, verbose: { type: "boolean" } };
const PROGRESS_INTERVAL_MS = 1000;
const PARTIAL_SUCCESS_EXIT_CODE = 2;

export const DRY_RUN_NOTICE = "Dry run: nothing was written.";

let lastProgressTime = 0;

export function printProgress(label, doneCount, totalCount) {
  if (doneCount < totalCount && performance.now() - lastProgressTime < PROGRESS_INTERVAL_MS) return;
  lastProgressTime = performance.now();
  const lineEnd = process.stderr.isTTY && doneCount < totalCount ? "\r" : "\n";
  process.stderr.write(`${label}: ${doneCount} of ${totalCount}${lineEnd}`);
}

/**
 * Runs a content change in one transaction and prints its report. Adds `--dry-run` and
 * `--verbose`, and prints progress on stderr. Exits with 1 on failure, when nothing is written, and
 * with 2 when some rows were rejected.
 *
 * @param options further command-line options, as `util.parseArgs` takes them
 * @param getLabel names a record in the report
 * @param applyChanges `(context, { filePaths, values, isDryRun, onProgress })`; returns a report
 *   for `formatReport`, and writes nothing if `isDryRun`
 */
export function runContentScript({ options, getLabel, applyChanges }) {
  return runDatabaseScript(async ({ database }) => {
    const { values, positionals } = parseArgs({
      options: { ...COMMON_OPTIONS, ...options },
      allowPositionals: true,
    });
    const isDryRun = values["dry-run"] ?? false;
    const filePaths = positionals.map(resolveArgumentPath);
    const report = await runInTransaction({ database, taxonomy: loadTaxonomy() }, (context) =>
      applyChanges(context, { filePaths, values, isDryRun, onProgress: printProgress }),
    );
    console.log(formatReport(report, { getLabel, isVerbose: values.verbose }));
    if (isDryRun) console.log(DRY_RUN_NOTICE);
    if (report.rejected?.length > 0) process.exitCode = PARTIAL_SUCCESS_EXIT_CODE;
  });
}
