import CircleCheck from "lucide-react-native/icons/circle-check";
import Lock from "lucide-react-native/icons/lock";
import Trophy from "lucide-react-native/icons/trophy";
import { StyleSheet, View } from "react-native";
import { Card, Gradient, ProgressBar, Row, Text } from "../../components";
import { BADGE_GRADIENTS, COLORS, RADIUS, SPACING } from "../../constants/theme";
import { formatDate } from "../../utils/format";
import { ICONS_BY_CODE } from "./badgeIcons";

export function BadgeCard({ badge }) {
  const { code, category, title, description, earnedAt, progress, target } = badge;
  // A newer server may send a badge that this version has no icon for.
  const Icon = ICONS_BY_CODE[code] ?? Trophy;
  const StatusIcon = earnedAt ? CircleCheck : Lock;
  const statusColor = earnedAt ? COLORS.success : COLORS.muted;
  const statusText = earnedAt
    ? formatDate(earnedAt)
    : `${progress.toLocaleString("en-US")} of ${target.toLocaleString("en-US")}`;

  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}. ${description}. ${earnedAt ? "Earned" : "Locked"}, ${statusText}`}
      style={styles.card}
    >
      <Gradient colors={BADGE_GRADIENTS[earnedAt ? category : "locked"]} style={styles.header}>
        <Icon size={28} color={earnedAt ? COLORS.onDark : COLORS.muted} />
      </Gradient>
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="muted">
            {description}
          </Text>
        </View>
        {!earnedAt && <ProgressBar label={title} value={progress} max={target} />}
        <Row gap={SPACING.xxs}>
          <StatusIcon size={13} color={statusColor} />
          <Text variant="small" color={statusColor} style={styles.status}>
            {statusText}
          </Text>
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  header: {
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  body: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.sm },
  text: { flexGrow: 1, gap: 2 },
  status: { flexShrink: 1 },
});
