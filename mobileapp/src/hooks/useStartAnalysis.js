import { useNavigation } from "@react-navigation/native";
import { useResumes } from "./useResumes";

/** Returns a function that opens the first step of a new analysis. */
export function useStartAnalysis() {
  const navigation = useNavigation();
  const { data: resumes } = useResumes();
  const hasResume = resumes?.items.some((resume) => resume.status === "parsed");
  return () => navigation.navigate(hasResume ? "TargetJob" : "ResumeUpload");
}
