import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Polyline } from "react-native-svg";
import { Card, Row, SectionLabel, Text } from "../../components";
import { COLORS } from "../../constants/theme";
import { formatDate } from "../../utils/format";

const CHART_HEIGHT = 88;
const POINT_RADIUS = 5;

const formatPoint = ({ readiness, recordedAt }) => `${readiness}% on ${formatDate(recordedAt)}`;

export function HistorySection({ history }) {
  if (history.length < 2) return null;
  const [firstLabel, lastLabel] = [history[0], history.at(-1)].map(formatPoint);
  return (
    <>
      <SectionLabel large>Your progress</SectionLabel>
      <Card>
        <HistoryChart
          history={history}
          label={`Readiness went from ${firstLabel} to ${lastLabel}`}
        />
        <Row spread wrap>
          <Text variant="caption" color="muted">
            {firstLabel}
          </Text>
          <Text variant="captionStrong">{lastLabel}</Text>
        </Row>
      </Card>
    </>
  );
}

/** Plots each change at an even spacing, on a fixed scale from 0 to 100. */
function HistoryChart({ history, label }) {
  const [width, setWidth] = useState(0);
  const getY = (readiness) =>
    POINT_RADIUS + (1 - readiness / 100) * (CHART_HEIGHT - 2 * POINT_RADIUS);
  const points = history.map(({ readiness }, index) => ({
    x: POINT_RADIUS + (index / (history.length - 1)) * (width - 2 * POINT_RADIUS),
    y: getY(readiness),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {[0, 50, 100].map(getY).map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={COLORS.divider} />
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={COLORS.primary}
          strokeWidth={3}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle cx={points.at(-1).x} cy={points.at(-1).y} r={POINT_RADIUS} fill={COLORS.primary} />
      </Svg>
    </View>
  );
}
