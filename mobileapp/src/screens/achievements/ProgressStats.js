import { ACHIEVEMENTS } from "@stepwell/rules/achievements.js";
import { formatCount } from "@stepwell/rules/text.js";
import Flame from "lucide-react-native/icons/flame";
import Trophy from "lucide-react-native/icons/trophy";
import Zap from "lucide-react-native/icons/zap";
import { StyleSheet } from "react-native";
import { Card, Row, Text } from "../../components";
import { COLORS, SPACING } from "../../constants/theme";

/** The streak, XP and badge tiles of Home. With `onPress`, each tile is a button. */
export function ProgressStats({ streak, xp, badgeCount, onPress }) {
  const stats = [
    { label: "Streak", icon: Flame, value: formatCount(streak, "day") },
    { label: "XP", icon: Zap, value: xp.toLocaleString("en-US") },
    { label: "Badges", icon: Trophy, value: `${badgeCount} of ${ACHIEVEMENTS.length}` },
  ];
  return (
    <Row gap={10} style={styles.row}>
      {stats.map(({ label, icon: Icon, value }) => (
        <Card
          key={label}
          accessible
          role={onPress ? "button" : "group"}
          aria-label={`${label}: ${value}`}
          onPress={onPress}
          style={styles.tile}
        >
          <Icon size={20} color={COLORS.primary} />
          <Text centered variant="heading">
            {value}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 1,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
  },
});
