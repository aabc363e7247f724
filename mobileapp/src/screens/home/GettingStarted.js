import { useNavigation } from "@react-navigation/native";
import { QueryView } from "../../components";
import { useResumes } from "../../hooks/useResumes";
import { useStartAnalysis } from "../../hooks/useStartAnalysis";
import { useTargetJobs } from "../../hooks/useTargetJobs";
import { FirstSteps } from "./FirstSteps";

function getStage(resumes, newestJob) {
  if (resumes.some((resume) => resume.savedAt)) return newestJob ? "analysis" : "job";
  return resumes.some((resume) => resume.status === "parsed") ? "review" : "upload";
}

export function GettingStarted() {
  const navigation = useNavigation();
  const resumesQuery = useResumes();
  const newestJob = useTargetJobs().data?.items[0];
  const startAnalysis = useStartAnalysis();
  const openNewestJob = () => navigation.navigate("JobReview", { targetJobId: newestJob.id });

  return (
    <QueryView query={resumesQuery}>
      {({ items }) => {
        const stage = getStage(items, newestJob);
        return (
          <FirstSteps
            stage={stage}
            onContinue={stage === "analysis" ? openNewestJob : startAnalysis}
          />
        );
      }}
    </QueryView>
  );
}
