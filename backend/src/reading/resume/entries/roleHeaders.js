import { getFields, isNameField } from "./fields.js";
import { findNarrativeEntries } from "./narrativeRoles.js";

const MAX_UNDATED_HEADER_LENGTH = 150;
const MAX_DATE_OFFSET = 170;
const MAX_LINES_BEFORE_DATE = 3;
const MAX_LINES_AFTER_DATE = 3;
const MAX_UNDATED_LINE_COUNT = 2;
// These stand between the lines of a header without ending it.
const ATTRIBUTE_LABEL =
  /^(?:salary|hours|series|grade|industry|location|address|website|department)\b[^:]{0,12}:/i;
const LOWER_CASE_RUN = /(?: [a-z]+,?){5}/;
const DETAIL_LABEL =
  /^(?:key |relevant )?(?:achievements?|accomplishments|duties|environment|highlights|projects?|responsibilit(?:y|ies)|reporting|reports|skills|stack|supervisor|tasks|tech|technologies|tools)\b(?:[^:]{0,40}:|(?:\/tasks)?$)/i;

/**
 * Finds the runs of `lines` that name a role, as `{ lines, period }`. `period` is the role's date
 * range (see `findPeriods`), or undefined.
 */
export function findRoleHeaders(lines) {
  const runs = [[]];
  for (const line of lines) {
    if (ATTRIBUTE_LABEL.test(line.text) && !hasRange(line)) continue;
    const isHeader = isHeaderLine(line, runs.at(-1).slice(-MAX_LINES_BEFORE_DATE));
    if (isHeader && !line.isBullet) runs.at(-1).push(line);
    else runs.push(isHeader ? [line] : []);
  }
  const namesPrecedeDates = hasNamesAboveDates(runs.find((run) => run.some(hasPeriod)) ?? []);
  return runs.filter((run) => run.length > 0).flatMap((run) => splitRun(run, namesPrecedeDates));
}

// The first role shows the pattern that the others follow.
function hasNamesAboveDates(run) {
  const linesAbove = run.slice(0, run.findIndex(hasPeriod));
  return linesAbove.filter((line) => getFields(line).some(isNameField)).length > 1;
}

function isHeaderLine(line, run) {
  const { text, periods, isBullet } = line;
  if (DETAIL_LABEL.test(text)) return false;
  const range = periods.find((period) => period.isRange && period.start <= MAX_DATE_OFFSET);
  if (range) return isDatedHeaderLine(line, range);

  const followsDates = !isBullet && run.length > 0 && hasPeriod(run.at(-1));
  if (!followsDates && isSentenceLike(text)) return false;

  const fields = getFields(line);
  const hasProse = isSentenceLike(text) || fields.some(({ kind }) => kind === "prose");
  if (isBullet) return hasTitleField(line) && !hasProse && !/ [a-z]{4}|\.$/.test(text);
  // An employer's tagline or the role's description can follow the names on their line.
  if (hasProse) return fields[0]?.kind !== "prose" && fields.slice(0, 2).some(isEmployerSign);
  if (hasTitleField(line) || periods.length > 0) return true;
  return !isIndentedUnderHeader(line, run) && (run.length > 0 || !isShortDuty(line));
}

function isDatedHeaderLine(line, range) {
  const prose = getFields(line).find(({ kind }) => kind === "prose");
  if (!prose || line.text.includes("\t")) return true;
  if (prose === getFields(line)[0] && prose.start < range.start) {
    return !line.isBullet && findNarrativeEntries(line).length === 1;
  }
  return !line.isBullet || hasTitleField(line);
}

function isSentenceLike(text) {
  return (
    text.length > MAX_UNDATED_HEADER_LENGTH || LOWER_CASE_RUN.test(text) || / [a-z]+\.$/.test(text)
  );
}

function isShortDuty(line) {
  const isSentenceCase = / [a-z]{4}/.test(line.text);
  return (
    isSentenceCase && line.style === "" && getFields(line).every(({ kind }) => kind === "name")
  );
}

// PDFs often draw bullets as shapes, which leaves a short duty with only its indent to mark it.
function isIndentedUnderHeader(line, run) {
  const titleLine = run.findLast(hasTitleField);
  if (!titleLine || !run.some(hasPeriod) || line.style !== "") return false;
  const hasDateRail = titleLine.periods[0]?.start === 0;
  const hasEmployerSign = getFields(line).some(isEmployerSign);
  return !hasDateRail && !hasEmployerSign && line.indent > titleLine.indent + 1;
}

function isEmployerSign({ kind }) {
  return kind === "organisation" || kind === "place";
}

function hasPeriod(line) {
  return line.periods.length > 0;
}

function hasRange(line) {
  return line.periods.some((period) => period.isRange);
}

function hasTitleField(line) {
  return getFields(line).some((field) => field.kind === "title");
}

// Roles without descriptions follow each other in one run. Each has one anchor: its dates or title.
function splitRun(run, namesPrecedeDates) {
  const isAnchor = [hasRange, hasPeriod, hasTitleField].find((predicate) => run.some(predicate));
  if (!isAnchor) return [{ lines: run.slice(-MAX_UNDATED_LINE_COUNT) }];

  const anchorIndexes = run.flatMap((line, index) =>
    isAnchor(line) || (hasPeriod(line) && hasTitleField(line)) ? index : [],
  );
  const lineCountBefore = namesPrecedeDates ? MAX_LINES_BEFORE_DATE : anchorIndexes[0];
  const startIndexes = anchorIndexes.map((anchorIndex, position) => {
    const earliestIndex = Math.max(
      (anchorIndexes[position - 1] ?? -1) + 1,
      anchorIndex - MAX_LINES_BEFORE_DATE,
    );
    return Math.max(earliestIndex, anchorIndex - lineCountBefore);
  });

  return anchorIndexes.map((anchorIndex, position) => {
    const endIndex = Math.min(
      startIndexes[position + 1] ?? run.length,
      anchorIndex + MAX_LINES_AFTER_DATE + 1,
    );
    return {
      lines: run.slice(startIndexes[position], endIndex),
      anchor: run[anchorIndex],
      period: mergePeriods(run[anchorIndex].periods),
    };
  });
}

// Several spells on one line ("2010-2016, 2018-2022") make one role.
function mergePeriods(periods) {
  const ranges = periods.filter((period) => period.isRange);
  const spells = ranges.length > 0 ? ranges : periods;
  if (spells.length === 0) return undefined;
  const dates = spells
    .flatMap(({ from, to }) => [from, to])
    .filter(Boolean)
    .sort();
  const from = spells.some((spell) => spell.from) ? dates[0] : null;
  return { from, to: dates.at(-1) ?? null, isRange: ranges.length > 0 };
}
