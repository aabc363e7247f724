import { formatCount, joinNames } from "@stepwell/rules/text.js";

const MAX_NAMED_ROLE_COUNT = 3;

export function formatGrowth(growthPct) {
  if (growthPct === 0) return "No change";
  return `${growthPct > 0 ? "Up" : "Down"} ${Math.abs(growthPct)}%`;
}

/** Names the roles that a skill's figure rests on. */
export function formatAskingRoles({ name, basisName }, roleNames) {
  const skillName = basisName === name ? name : `${basisName} (the closest we have to ${name})`;
  // The roles arrive grouped by field, so evenly spaced examples show their range.
  const interval = Math.ceil(roleNames.length / MAX_NAMED_ROLE_COUNT);
  const exampleNames = roleNames.filter((_name, index) => index % interval === 0);
  const examples = joinNames(exampleNames, "and");
  const separator = roleNames.length > MAX_NAMED_ROLE_COUNT ? ", such as" : ":";
  return `${formatCount(roleNames.length, "role that asks", "roles that ask")} for ${skillName}${separator} ${examples}`;
}
