import { IMPORTANCE_LABELS } from "@stepwell/rules/levels.js";
import { Suggestions } from "./Suggestions";

export function JobSuggestions({ targetJobId }) {
  return (
    <Suggestions
      document={{ kind: "target-jobs", id: targetJobId }}
      section="requirements"
      describeItem={(item) => `${IMPORTANCE_LABELS[item.importance]} · needs ${item.minLevel}`}
    />
  );
}
