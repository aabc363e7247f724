import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { EmptyState, QueryView, Screen } from "../../components";
import { useAssessments } from "../../hooks/useAssessments";
import { AssessmentList } from "./AssessmentList";

export function AssessmentHistoryScreen() {
  const query = useAssessments();
  return (
    <Screen title="Skill tests" subtitle="Stored encrypted, and yours to delete">
      <QueryView
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title="No tests yet"
            message="Open a skill in a gap analysis or in your skill list, and choose “Test this skill”."
          />
        }
      >
        {({ items }) => <AssessmentList assessments={items} />}
      </QueryView>
    </Screen>
  );
}
