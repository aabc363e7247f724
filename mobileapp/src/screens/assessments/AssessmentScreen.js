import { QueryView, Screen } from "../../components";
import { useAssessment } from "../../hooks/useAssessments";
import { AssessmentIntro } from "./AssessmentIntro";
import { AssessmentQuestions } from "./AssessmentQuestions";
import { AssessmentResult } from "./AssessmentResult";

/** Opens with `{ skillId }`. The intro adds `assessmentId`, so a reopened app returns to the test. */
export function AssessmentScreen({ route }) {
  const { skillId, assessmentId } = route.params;
  return assessmentId ? (
    <StartedAssessment assessmentId={assessmentId} />
  ) : (
    <AssessmentIntro skillId={skillId} />
  );
}

function StartedAssessment({ assessmentId }) {
  const query = useAssessment(assessmentId);
  const { data: assessment, error } = query;

  if (!assessment || error?.status === 404) {
    return (
      <Screen title="Skill test">
        <QueryView query={query} />
      </Screen>
    );
  }
  if (assessment.status === "in_progress") return <AssessmentQuestions assessment={assessment} />;
  return <AssessmentResult assessment={assessment} />;
}
