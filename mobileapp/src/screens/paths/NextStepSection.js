import { computePathTotals, findNextStep } from "@stepwell/rules/paths.js";
import Award from "lucide-react-native/icons/award";
import BookOpen from "lucide-react-native/icons/book-open";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hammer from "lucide-react-native/icons/hammer";
import Route from "lucide-react-native/icons/route";
import { ListCard, ListRow, SectionLabel } from "../../components";
import { useAnalysisPath, usePath, usePaths } from "../../hooks/usePaths";
import { joinFacts } from "../courses/courseText";
import { formatStepFacts } from "./pathText";
import { useOpenPath } from "./useOpenPath";

const ICONS_BY_KIND = { course: BookOpen, certification: Award, project: Hammer };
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
  return {
    icon: ICONS_BY_KIND[step.kind],
    title: step.title,
    subtitle: joinFacts([formatStepFacts(step), isForOtherJob && `For ${path.title}`]),
  };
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

  return (
    <>
      <SectionLabel large>Next step</SectionLabel>
      <ListCard>
        <ListRow
          {...(path ? buildRowProps(path, analysis) : NO_PATH_ROW)}
          onPress={() => openPath(path?.id)}
        />
      </ListCard>
    </>
  );
}
