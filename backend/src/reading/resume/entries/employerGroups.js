// A group is the header of an employer that has several roles listed under it.
import { sliceField } from "./fields.js";
import { isInSameCell } from "./roleNames.js";

/** Whether `header`, which has no known title, names the employer of the `next` header. */
export function isGroupHeader({ employer, otherNames, period }, next) {
  if (!lacksOwnEmployer(next)) return false;
  if (!period) return true;
  if (next.period) return containsPeriod(period, next.period);
  const nameCount = otherNames.length + (employer ? 1 : 0);
  return nameCount === 1 || !next.employer;
}

/** Whether the employer of `entry` stands on a line above its title, where later roles can share it. */
export function startsWithEmployerLine({ lines, title, employer }) {
  return Boolean(employer) && lines.indexOf(employer.line) < lines.indexOf(title.line);
}

/** Whether the dates of `group` belong to the employer, so that its roles need none. */
export function hasSharedDates(group) {
  return Boolean(group?.period) && group.anchor === group.employer.line;
}

/** Gives `header` the employer and dates of `group` where it has none of its own. */
export function inheritFromGroup(header, group) {
  if (!group || !lacksOwnEmployer(header)) return header;
  const { title, employer: qualifier } = header;
  if (qualifier && !isCertainGroup(group)) return header;
  const fullTitle =
    qualifier?.end > title.end ? sliceField(title, title.start, qualifier.end) : title;
  return {
    ...header,
    title: { ...fullTitle, kind: title.kind },
    employer: group.employer,
    period: header.period ?? group.period,
  };
}

function isCertainGroup({ employer, title }) {
  return !title || employer.kind === "organisation" || employer.line.style !== "";
}

// In "Engineer, Payments" the second name may be a qualifier instead of an employer.
function lacksOwnEmployer(header) {
  if (!header?.title) return false;
  return (
    !header.employer ||
    (header.employer.kind === "name" && isInSameCell(header.employer, header.title))
  );
}

function containsPeriod(outer, inner) {
  const getYear = (date) => date?.slice(0, "YYYY".length);
  return getYear(outer?.from) <= getYear(inner.from) && getYear(inner.to) <= getYear(outer.to);
}
