import { AnalysisScreen } from "./AnalysisScreen";

export const analysisRoutes = [
  { name: "Analysis", path: "analysis/:analysisId", component: AnalysisScreen },
];
