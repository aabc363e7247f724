import { useAnalysis } from "../../hooks/useAnalyses";

const REASONS_BY_UNPLANNED_KIND = {
  degree:
    "No course stands in for a degree. Ask the employer if your experience can count instead.",
  experience: "This comes only with time in the work. If you have it, say so in the gap analysis.",
};

/**
 * Lists what the job asks for and no step of `path` gives, as `{ name, importance, reason }`.
 * It follows the analysis, so a credential that was met after planning is left out.
 */
export function useOmittedCredentials(path) {
  const { data: analysis } = useAnalysis(path.analysisId);
  const credentials = analysis && !analysis.isFrozen ? analysis.credentials : [];
  const metNames = credentials.filter(({ status }) => status === "met").map(({ name }) => name);
  const unplannedCredentials = credentials
    .filter(({ kind, status }) => status === "not_found" && kind in REASONS_BY_UNPLANNED_KIND)
    .map(({ kind, name, importance }) => ({
      name,
      importance,
      reason: REASONS_BY_UNPLANNED_KIND[kind],
    }));

  return [
    ...unplannedCredentials,
    ...path.omittedCredentials.filter(({ name }) => !metNames.includes(name)),
  ];
}
