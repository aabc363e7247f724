import { getMedianPaceYears } from "@stepwell/rules/trajectories.js";
import { View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";
import { ChartLegend, ReferenceLine } from "../../components";
import { COLORS } from "../../constants/theme";
import { formatMedianPace, formatTrajectoryName, formatYears } from "./goalText";

const CHART_HEIGHT = 150;
const TOP_PADDING = 6;
const STEP_GAP = 2;
// Shares of a column's width.
const BAR_WIDTH = 0.46;
const LINE_WIDTH = 0.8;

const STEP_LEGEND = { label: "Years for each step", color: COLORS.primarySoft };
const MEDIAN_LEGEND = { label: "If each step up took the median" };

function describeColumn(trajectory) {
  const years = formatYears(trajectory.totalYears);
  return `${formatTrajectoryName(trajectory)}: ${years}. At the median: ${formatMedianPace(trajectory)}.`;
}

/** One column for each trajectory, with its steps stacked from the bottom and its median line. */
export function TrajectoryChart({ trajectories }) {
  const medians = trajectories.flatMap((trajectory) => getMedianPaceYears(trajectory) ?? []);
  const maxYears = Math.max(...trajectories.map(({ totalYears }) => totalYears), ...medians);
  return (
    <>
      <ChartLegend items={medians.length > 0 ? [STEP_LEGEND, MEDIAN_LEGEND] : [STEP_LEGEND]} />
      <View accessible role="img" aria-label={trajectories.map(describeColumn).join(" ")}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {trajectories.map((trajectory, index) => (
            <Column
              key={trajectory.id}
              trajectory={trajectory}
              columnIndex={index}
              columnCount={trajectories.length}
              yearHeight={(CHART_HEIGHT - TOP_PADDING) / maxYears}
            />
          ))}
        </Svg>
      </View>
    </>
  );
}

function Column({ trajectory, columnIndex, columnCount, yearHeight }) {
  const { steps } = trajectory;
  const medianPaceYears = getMedianPaceYears(trajectory);
  const center = columnIndex + 0.5;
  const toPercent = (columnOffset) => `${(columnOffset / columnCount) * 100}%`;
  const getTop = (years) => CHART_HEIGHT - years * yearHeight;
  const sumYearsThrough = (stepIndex) =>
    steps.slice(0, stepIndex + 1).reduce((sum, { years }) => sum + years, 0);

  return (
    <G>
      {steps.map(({ role, years }, stepIndex) => (
        <Rect
          key={role}
          x={toPercent(center - BAR_WIDTH / 2)}
          y={getTop(sumYearsThrough(stepIndex))}
          width={toPercent(BAR_WIDTH)}
          height={Math.max(years * yearHeight - STEP_GAP, 1)}
          rx={6}
          fill={COLORS.primarySoft}
        />
      ))}
      {medianPaceYears !== null && (
        <ReferenceLine
          x1={toPercent(center - LINE_WIDTH / 2)}
          x2={toPercent(center + LINE_WIDTH / 2)}
          y={getTop(medianPaceYears)}
        />
      )}
    </G>
  );
}
