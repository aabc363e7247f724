import { useNavigation } from "@react-navigation/native";
import { useResumes } from "./useResumes";

/** Returns a function that opens the first unfinished step: upload, review or target job. */
export function useStartAnalysis() {
  const navigation = useNavigation();
  const resumes = useResumes().data?.items ?? [];

  return function startAnalysis() {
    const parsedResume = resumes.find((resume) => resume.status === "parsed");
    if (resumes.some((resume) => resume.savedAt)) navigation.navigate("TargetJob");
    else if (parsedResume) navigation.navigate("ResumeReview", { resumeId: parsedResume.id });
    else navigation.navigate("ResumeUpload");
  };
}
