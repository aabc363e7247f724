import { StyleSheet } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { COLORS, SPACING } from "../constants/theme";
import { Row } from "./Row";
import { Text } from "./Text";

const SWATCH_SIZE = 12;

/** A dashed horizontal line at height `y` inside an Svg, for a value that bars are judged against. */
export function ReferenceLine({ y, x1 = 0, x2 = "100%" }) {
  return (
    <Line
      x1={x1}
      x2={x2}
      y1={y}
      y2={y}
      stroke={COLORS.text}
      strokeWidth={1.5}
      strokeDasharray="5 3"
    />
  );
}

/** @param props.items `{ label, color }` for a bar, or `{ label }` for the ReferenceLine. */
export function ChartLegend({ items }) {
  return (
    <Row wrap style={styles.legend}>
      {items.map(({ label, color }) => (
        <Row key={label} gap={6}>
          <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
            {color ? (
              <Rect width={SWATCH_SIZE} height={SWATCH_SIZE} rx={3} fill={color} />
            ) : (
              <ReferenceLine y={SWATCH_SIZE / 2} />
            )}
          </Svg>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md, rowGap: SPACING.xxs },
});
