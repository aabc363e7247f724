import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useState } from "react";
import { Button, QueryView, Screen, Select } from "../../components";
import { useInventory } from "../../hooks/useInventory";
import { useResumes } from "../../hooks/useResumes";
import { useStartAnalysis } from "../../hooks/useStartAnalysis";
import { useTargetJob } from "../../hooks/useTargetJobs";
import { JobEditor } from "./JobEditor";
import { findUnlistedSkills } from "./unlistedSkills";
import { useRunAnalysis } from "./useRunAnalysis";

export function JobReviewScreen({ route, navigation }) {
  const { targetJobId } = route.params;
  const jobQuery = useTargetJob(targetJobId);
  const { data: inventory } = useInventory();
  const { data: resumes } = useResumes();
  const startAnalysis = useStartAnalysis();
  const { runAnalysis, isRunning } = useRunAnalysis();
  const [chosenResumeId, setChosenResumeId] = useState(null);

  const job = jobQuery.data;
  const savedResumes = resumes?.items.filter((resume) => resume.savedAt) ?? [];
  const resumeId = chosenResumeId ?? savedResumes[0]?.id;

  function openNextStep() {
    const hasUnlistedSkills = inventory && findUnlistedSkills(job, inventory).length > 0;
    if (!resumeId) startAnalysis();
    else if (hasUnlistedSkills) navigation.navigate("SkillCheck", { targetJobId, resumeId });
    else runAnalysis({ targetJobId, resumeId });
  }

  return (
    <Screen
      title="Target job"
      subtitle="Check what we read"
      footer={
        job && (
          <Button
            label={resumes && !resumeId ? "Add your resume first" : "Run the analysis"}
            trailingIcon={ArrowRight}
            disabled={!resumes || job.requiredSkills.length === 0}
            loading={isRunning}
            requiresNetwork
            onPress={openNextStep}
          />
        )
      }
    >
      <QueryView query={jobQuery}>{() => <JobEditor job={job} />}</QueryView>
      {job && savedResumes.length > 1 && (
        <Select
          label="Check degrees and years against"
          value={resumeId}
          onChange={setChosenResumeId}
          options={savedResumes.map((resume) => ({ value: resume.id, label: resume.fileName }))}
        />
      )}
    </Screen>
  );
}
