import { computePathTotals, findNextStep } from "@stepwell/rules/paths.js";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Route from "lucide-react-native/icons/route";
import { useAnalysisPath, usePath, usePaths } from "../../hooks/usePaths";
import { buildStepRowProps, NextStepCard } from "./NextStepCard";
import { useOpenPath } from "./useOpenPath";

const NO_PATH_ROW = {
  icon: Route,
  title: "Plan how to close your gaps",
  subtitle: "Real courses, with the weeks and the cost",
};
const FINISHED_ROW = {
  icon: CircleCheck,
  tone: "success",
  title: "No steps left in your path",
  subtitle: "Update your levels, then plan what's next",
};

function buildRowProps(path, analysis) {
  const step = findNextStep(computePathTotals(path).steps);
  if (!step) return FINISHED_ROW;
  const isForOtherJob = path.analysisId !== analysis?.id;
  return buildStepRowProps(step, isForOtherJob && `For ${path.title}`);
}

/**
 * Home's next step: from the path of the active `analysis`, or else from the current path.
 *
 * @param props.analysis A summary from `useAnalyses`, or undefined when the user has none.
 */
export function NextStepSection({ analysis }) {
  const { data: paths } = usePaths();
  const pathId = useAnalysisPath(analysis?.id)?.id ?? paths?.currentId;
  const { data: path } = usePath(pathId);
  const openPath = useOpenPath();
  const canBuildFirstPath = paths?.items.length === 0 && analysis?.totalHours > 0;
  if (!path && !canBuildFirstPath) return null;

  const rowProps = path ? buildRowProps(path, analysis) : NO_PATH_ROW;
  return <NextStepCard {...rowProps} onPress={() => openPath(path?.id)} />;
}
