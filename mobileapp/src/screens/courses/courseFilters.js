export const ALL_GAPS = "all";

/** `gap` is ALL_GAPS, the id of one gap, or null for the whole catalog. */
export const EMPTY_FILTERS = {
  gap: null,
  price: null,
  length: null,
  level: null,
  kind: null,
  providerIds: [],
};

export function hasActiveFilters({ providerIds, ...choices }) {
  return providerIds.length > 0 || Object.values(choices).some(Boolean);
}

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function selectGaps(gaps, gap) {
  return gap === ALL_GAPS ? gaps : gaps.filter(({ id }) => id === gap);
}

/** Converts `filters` to the query of `GET /courses`. */
export function toSearchParams({ gap, providerIds, ...choices }, gaps) {
  const skillIds = selectGaps(gaps, gap).flatMap(({ anyOf }) =>
    anyOf.map(({ skillId }) => skillId),
  );
  return { ...choices, provider: providerIds, skill: skillIds };
}
