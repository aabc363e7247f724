import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, TONES } from "../constants/theme";
import { Text } from "./Text";

export function LevelBadge({ level, tone = "primary" }) {
  const { text, tint } = TONES[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={`Level ${level}`}
      style={[styles.badge, { backgroundColor: tint }]}
    >
      <Text centered variant="bodyStrong" color={text}>
        {level}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 38,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
