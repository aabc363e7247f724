import { formatMonth } from "@stepwell/rules/months.js";
import { formatQuarter, getQuarterYearBefore } from "@stepwell/rules/quarters.js";
import { View } from "react-native";
import Svg, { G, Rect, Text as SvgText } from "react-native-svg";
import { ChartLegend, ReferenceLine } from "../../components";
import { COLORS, FONT_FAMILY } from "../../constants/theme";

const PLOT_HEIGHT = 120;
const TOP_PADDING = 8;
const LABEL_HEIGHT = 16;
const INDEX_BASE = 100;
// A share of a quarter's width.
const BAR_WIDTH = 0.7;

const LABEL_PROPS = { fill: COLORS.muted, fontFamily: FONT_FAMILY, fontSize: 12 };

function describeQuarter({ quarter, value }) {
  return `${formatQuarter(quarter)}: ${value.toLocaleString("en-US")}`;
}

/** A year is wider than its bar, so at either edge of the chart it is anchored to that edge. */
function getYearAnchor(index, quarterCount) {
  if (index === 0) return { offset: 0, textAnchor: "start" };
  return index === quarterCount - 1
    ? { offset: 1, textAnchor: "end" }
    : { offset: 0.5, textAnchor: "middle" };
}

/** @param props.baseline The date on which an index was 100, or null for counts. */
export function HiringChart({ quarters, baseline }) {
  const maxValue = Math.max(baseline ? INDEX_BASE : 1, ...quarters.map(({ value }) => value));
  const getTop = (value) => PLOT_HEIGHT - (value / maxValue) * (PLOT_HEIGHT - TOP_PADDING);
  const latestQuarter = quarters.at(-1).quarter;
  const isCompared = ({ quarter }) =>
    [getQuarterYearBefore(latestQuarter), latestQuarter].includes(quarter);
  const legendItems = [
    { label: quarters.filter(isCompared).map(describeQuarter).join(" · "), color: COLORS.primary },
    ...(baseline ? [{ label: `${formatMonth(baseline)} = ${INDEX_BASE}` }] : []),
  ];

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Hiring by quarter. ${quarters.map(describeQuarter).join(", ")}`}
      >
        <Svg width="100%" height={PLOT_HEIGHT + 2 * LABEL_HEIGHT + 2}>
          {quarters.map(({ quarter, value }, index) => (
            <QuarterBar
              key={quarter}
              quarter={quarter}
              index={index}
              quarterCount={quarters.length}
              top={getTop(value)}
              isHighlighted={isCompared({ quarter })}
            />
          ))}
          {baseline && <ReferenceLine y={getTop(INDEX_BASE)} />}
        </Svg>
      </View>
      <ChartLegend items={legendItems} />
    </>
  );
}

function QuarterBar({ quarter, index, quarterCount, top, isHighlighted }) {
  const [quarterLabel, year] = formatQuarter(quarter).split(" ");
  const toPercent = (offset) => `${((index + offset) / quarterCount) * 100}%`;
  const { offset: yearOffset, textAnchor } = getYearAnchor(index, quarterCount);
  return (
    <G>
      <Rect
        x={toPercent((1 - BAR_WIDTH) / 2)}
        y={top}
        width={`${(BAR_WIDTH / quarterCount) * 100}%`}
        height={PLOT_HEIGHT - top}
        rx={4}
        fill={isHighlighted ? COLORS.primary : COLORS.primarySoft}
      />
      <SvgText
        {...LABEL_PROPS}
        x={toPercent(0.5)}
        y={PLOT_HEIGHT + LABEL_HEIGHT}
        textAnchor="middle"
      >
        {quarterLabel}
      </SvgText>
      {quarterLabel === "Q1" && (
        <SvgText
          {...LABEL_PROPS}
          x={toPercent(yearOffset)}
          y={PLOT_HEIGHT + 2 * LABEL_HEIGHT}
          textAnchor={textAnchor}
          fontWeight="700"
        >
          {year}
        </SvgText>
      )}
    </G>
  );
}
