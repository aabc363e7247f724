import { getFields, isNameField, sliceField } from "./fields.js";
import { findNarrativeEntries } from "./narrativeRoles.js";
import { findTitleEnd, getTitleScore, isOrganisationName } from "./titles.js";

const FIELD_LABELS = {
  title: /^(?:(?:job )?title|position|role|designation)$/i,
  organisation: /^(?:company|employer|organi[sz]ation|client)$/i,
};

/**
 * Selects the `title` and `employer` fields of a role header; either may be undefined.
 * `otherNames` are the remaining names, in reading order.
 */
export function findRoleNames({ lines, anchor = lines[0] }) {
  const [sentence] = findNarrativeEntries(anchor);
  if (sentence) return { title: sentence.title, employer: sentence.employer, otherNames: [] };

  const getDistance = (field) => Math.abs(lines.indexOf(field.line) - lines.indexOf(anchor) + 0.25);
  const fields = applyLabels(lines.flatMap(listFieldsBeforeProse)).filter(isNameField);
  const names = fields.length === 1 ? splitJoinedNames(fields[0]) : fields;
  const nearestFirst = names.toSorted((first, second) => getDistance(first) - getDistance(second));

  const title =
    nearestFirst.find(({ kind }) => kind === "title") ??
    nearestFirst.find(({ kind, text }) => kind === "name" && getTitleScore(text) > 0);
  const employer = selectEmployer(
    nearestFirst.filter((field) => field !== title),
    title,
  );
  return {
    title: title && extendTitle(title, employer, names),
    employer,
    otherNames: names.filter((field) => field !== title && field !== employer),
  };
}

export function isInSameCell(first, second) {
  return first.line === second.line && first.cellIndex === second.cellIndex;
}

function listFieldsBeforeProse(line) {
  const fields = getFields(line);
  const proseIndex = fields.findIndex(({ kind }) => kind === "prose");
  return proseIndex > 0 ? fields.slice(0, proseIndex) : fields;
}

// "Position: Crew" names its kind outright.
function applyLabels(fields) {
  const getLabelKind = (field) =>
    Object.keys(FIELD_LABELS).find((kind) => FIELD_LABELS[kind].test(field?.text ?? ""));
  return fields.flatMap((field, index) => {
    if (getLabelKind(field)) return [];
    return { ...field, kind: getLabelKind(fields[index - 1]) ?? field.kind };
  });
}

// Only a slash or the title's last noun may separate title from employer.
function splitJoinedNames(field) {
  const splitAt = (offset) => {
    if (offset <= field.start || offset >= field.end) return [];
    return [sliceField(field, field.start, offset), sliceField(field, offset, field.end)].filter(
      Boolean,
    );
  };
  const bySlash = splitAt(field.start + field.text.indexOf(" / "));
  const byNoun = isOrganisationName(field.text)
    ? splitAt(field.start + findTitleEnd(field.text))
    : [];
  const isTitleAndName = (parts) =>
    parts.length === 2 && parts.filter(({ kind }) => kind === "title").length === 1;
  return [bySlash, byNoun].find(isTitleAndName) ?? [field];
}

function selectEmployer(candidates, title) {
  const organisation = candidates.find(({ kind }) => kind === "organisation");
  if (organisation || !title) return organisation;
  const names = candidates.filter(({ kind, mayBeTown }) => kind === "name" && !mayBeTown);
  const isCapitalised = (field) => !/ [a-z]{4}/.test(field.text);
  return (
    names.find((field) => isInSameCell(field, title) && field.start < title.start) ??
    names.find((field) => isInSameCell(field, title) && isFollowedByPlace(field)) ??
    names.find((field) => !isInSameCell(field, title) && isCapitalised(field)) ??
    names.findLast((field) => isInSameCell(field, title)) ??
    candidates.find((field) => field.mayBeTown) ??
    candidates.find((field) => field.kind === "title" && !isInSameCell(field, title))
  );
}

function isFollowedByPlace(field) {
  const next = getFields(field.line).find(({ start }) => start > field.start);
  return next?.kind === "place" && isInSameCell(next, field);
}

// "Staff Engineer, Platform" keeps its qualifier, unless the qualifier is the employer.
function extendTitle(title, employer, names) {
  let end = title.end;
  for (const field of names.slice(names.indexOf(title) + 1)) {
    const isAdjacent =
      isInSameCell(field, title) && !/\p{L}/u.test(title.line.text.slice(end, field.start));
    if (!isAdjacent || field === employer || field.kind === "organisation") break;
    end = field.end;
  }
  return { ...title, end, text: title.line.text.slice(title.start, end) };
}
