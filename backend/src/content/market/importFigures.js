import * as figures from "../../modules/market/figures.service.js";
import { createRefusal } from "../importRefusal.js";
import { readFigures } from "./readFigures.js";

/**
 * Imports market files in the caller's transaction, and returns a report for `formatReport`.
 *
 * @param options `{ filePaths, kind, isComplete, isDryRun, onProgress }`
 * @param options.isComplete the files hold all figures of this `kind` from their publishers, so
 *   imported ones that they lack are retired
 */
export async function importFigures(context, options) {
  const { filePaths, kind, isComplete = false, isDryRun, onProgress } = options;
  const { entries, problems } = readFigures(filePaths, kind, context.taxonomy);
  if (entries.length === 0) throw createRefusal("no row is usable", problems);
  if (isComplete && problems.length > 0) {
    throw createRefusal("with --complete, the figures of rejected rows would be retired", problems);
  }

  const publishers = new Set(entries.map(({ record }) => record.publisher));
  const report = await figures.storeFigures(context, entries, {
    isCurated: false,
    shouldRetire: (figure) =>
      isComplete && figure.kind === kind && publishers.has(figure.publisher),
    isDryRun,
    onProgress,
  });
  return { ...report, rejected: problems };
}
