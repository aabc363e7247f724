import { useNavigation } from "@react-navigation/native";
import { useCreateAnalysis } from "../../hooks/useAnalyses";

/** `runAnalysis({ resumeId, targetJobId })` opens the result in place of the steps that led to it. */
export function useRunAnalysis() {
  const navigation = useNavigation();
  const { mutate, isPending } = useCreateAnalysis();

  function openAnalysis({ id }) {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [tabsRoute, { name: "Analysis", params: { analysisId: id } }],
    });
  }

  return {
    runAnalysis: (request) => mutate(request, { onSuccess: openAnalysis }),
    isRunning: isPending,
  };
}
