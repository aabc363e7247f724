import { isGap } from "@stepwell/rules/analysis.js";
import { NO_REQUIREMENTS_MESSAGE } from "@stepwell/rules/limits.js";
import Target from "lucide-react-native/icons/target";
import { EmptyState, QueryView, Screen } from "../../components";
import { useAnalysis } from "../../hooks/useAnalyses";
import { BuildPathButton } from "../paths/BuildPathButton";
import { AnalysisActions } from "./AnalysisActions";
import { AnalysisReport } from "./AnalysisReport";
import { formatJobOrigin } from "./analysisText";

export function AnalysisScreen({ route, navigation }) {
  const analysisQuery = useAnalysis(route.params.analysisId);
  const analysis = analysisQuery.data;
  const editJob = () => navigation.navigate("EditJob", { targetJobId: analysis.targetJobId });

  return (
    <Screen
      title={analysis?.title ?? "Gap analysis"}
      subtitle={analysis && formatJobOrigin(analysis)}
      action={analysis && <AnalysisActions analysis={analysis} onEditJob={editJob} />}
      footer={analysis?.items.some(isGap) && <BuildPathButton analysisId={analysis.id} />}
    >
      <QueryView
        query={analysisQuery}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon={Target}
            title="Nothing to compare"
            message={NO_REQUIREMENTS_MESSAGE}
            action={{ label: "Edit the job", onPress: editJob }}
          />
        }
      >
        {() => <AnalysisReport analysis={analysis} />}
      </QueryView>
    </Screen>
  );
}
