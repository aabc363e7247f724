import { StyleSheet } from "react-native";
import Animated, { interpolate, interpolateColor, useAnimatedStyle } from "react-native-reanimated";
import { Row } from "../../components";
import { COLORS, RADIUS, SPACING } from "../../constants/theme";

const DOT_SIZE = 8;
const ACTIVE_DOT_WIDTH = 24;

/** @param props.scrollPosition A shared value: the page index, fractional during a swipe. */
export function PageDots({ count, index, scrollPosition }) {
  return (
    <Row
      accessible
      role="img"
      aria-label={`Card ${index + 1} of ${count}`}
      gap={6}
      style={styles.row}
    >
      {Array.from({ length: count }, (_, dotIndex) => (
        <Dot key={dotIndex} index={dotIndex} scrollPosition={scrollPosition} />
      ))}
    </Row>
  );
}

function Dot({ index, scrollPosition }) {
  const animatedStyle = useAnimatedStyle(() => {
    const distance = Math.min(Math.abs(scrollPosition.get() - index), 1);
    return {
      width: interpolate(distance, [0, 1], [ACTIVE_DOT_WIDTH, DOT_SIZE]),
      backgroundColor: interpolateColor(distance, [0, 1], [COLORS.primary, COLORS.primarySoft]),
    };
  });
  return <Animated.View testID="page-dot" style={[styles.dot, animatedStyle]} />;
}

const styles = StyleSheet.create({
  row: { alignSelf: "center", marginBottom: SPACING.xxs },
  dot: { height: DOT_SIZE, borderRadius: RADIUS.pill },
});
