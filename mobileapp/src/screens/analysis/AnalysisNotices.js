import { IMPORTANCE } from "@stepwell/rules/levels.js";
import { Banner } from "../../components";
import { useStartAnalysis } from "../../hooks/useStartAnalysis";

/** What a reader must know before trusting the score. */
export function AnalysisNotices({ analysis }) {
  const startAnalysis = useStartAnalysis();
  if (analysis.isFrozen) {
    return (
      <Banner
        message="These are your last numbers. They'll follow your skills again once you save a resume."
        action={{ label: "Add a resume", onPress: startAnalysis }}
      />
    );
  }

  const unmetNames = analysis.credentials
    .filter(
      ({ importance, status }) => importance === IMPORTANCE.mustHave && status === "not_found",
    )
    .map((credential) => credential.name);
  return (
    <>
      {unmetNames.length > 0 && (
        <Banner
          tone="warning"
          message={`Also required, and not on your resume: ${unmetNames.join("; ")}.`}
        />
      )}
      {analysis.isThin && analysis.hasPosting && (
        <Banner message="This posting is thin on skills, so take the score as a rough guide." />
      )}
    </>
  );
}
