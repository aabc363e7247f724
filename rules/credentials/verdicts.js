const STATUS_RANKS = { met: 0, check: 1, not_found: 2 };

export const NOT_FOUND_VERDICT = { status: "not_found", reason: "Not on your resume" };

/** Returns the most favourable `{ status, reason }`; among equals, the first. */
export function selectBestVerdict(verdicts) {
  const sortedVerdicts = [...verdicts].sort(
    (first, second) => STATUS_RANKS[first.status] - STATUS_RANKS[second.status],
  );
  return sortedVerdicts[0] ?? NOT_FOUND_VERDICT;
}
