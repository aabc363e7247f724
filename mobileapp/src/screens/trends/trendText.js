import { formatCount, joinNames } from "@stepwell/rules/text.js";

const MAX_NAMED_ROLE_COUNT = 3;

/** "2026Q1" -> "Q1 2026" */
export function formatQuarter(quarter) {
  const [year, quarterNumber] = quarter.split("Q");
  return `Q${quarterNumber} ${year}`;
}

export function formatGrowth(growthPct) {
  if (growthPct === 0) return "No change";
  return `${growthPct > 0 ? "Up" : "Down"} ${Math.abs(growthPct)}%`;
}

/** Names the roles that a skill's figure rests on. */
export function formatAskingRoles(skillName, roleNames) {
  const examples = joinNames(roleNames.slice(0, MAX_NAMED_ROLE_COUNT), "and");
  const separator = roleNames.length > MAX_NAMED_ROLE_COUNT ? ", such as" : ":";
  return `${formatCount(roleNames.length, "role that asks", "roles that ask")} for ${skillName}${separator} ${examples}`;
}
