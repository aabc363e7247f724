import Route from "lucide-react-native/icons/route";
import { EmptyState, QueryView, Text } from "../../components";
import { useAnalyses } from "../../hooks/useAnalyses";
import { useStartAnalysis } from "../../hooks/useStartAnalysis";
import { BuildPathButton } from "./BuildPathButton";
import { usePathAccess } from "./usePathAccess";

export function NoPath() {
  return (
    <QueryView query={useAnalyses()}>
      {({ items, activeId }) => (
        <PathInvitation analysis={items.find(({ id }) => id === activeId)} />
      )}
    </QueryView>
  );
}

function PathInvitation({ analysis }) {
  const startAnalysis = useStartAnalysis();
  const { isPremium } = usePathAccess();

  if (!analysis || analysis.totalHours === 0) {
    return (
      <EmptyState
        icon={Route}
        title={analysis ? "No gaps to plan for" : "Your path starts with a job"}
        message="Compare your resume with a job you want, and we'll turn its gaps into a plan of real courses."
        action={{ label: "Start an analysis", onPress: startAnalysis }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon={Route}
        title="Turn your gaps into a plan"
        message={`Get the courses and practice you need for ${analysis.title}, in order, with the weeks and the cost worked out.`}
      />
      <BuildPathButton analysisId={analysis.id} />
      {!isPremium && (
        <Text centered variant="caption" color="muted">
          Paths are part of Premium. Browsing courses is free.
        </Text>
      )}
    </>
  );
}
