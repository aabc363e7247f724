import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { COLORS, RADIUS, SPACING } from "../constants/theme";
import { Card } from "./Card";

/** Pulsing placeholders: `rowCount` cards, under the shape of a HeroCard when `hero` is set. */
export function Skeleton({ rowCount = 3, hero = false }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {hero && <View style={styles.hero} />}
      {Array.from({ length: rowCount }, (_value, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  hero: { height: 136, borderRadius: RADIUS.hero, backgroundColor: COLORS.border },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  tile: { width: 42, height: 42, borderRadius: RADIUS.tile, backgroundColor: COLORS.track },
  lines: { flex: 1, gap: SPACING.xs },
  line: { width: "75%", height: 12, borderRadius: RADIUS.pill, backgroundColor: COLORS.track },
  shortLine: { width: "45%" },
});
