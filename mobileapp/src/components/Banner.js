import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Close from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import { LAYOUT, RADIUS, SPACING, TONES } from "../constants/theme";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ICON_BY_TONE = { success: CircleCheck, warning: TriangleAlert, danger: TriangleAlert };

/**
 * An inline notice. A screen reader announces one whose `tone` is `danger`.
 *
 * @param props.action `{ label, onPress }`, shown as a text button.
 */
export function Banner({ message, tone = "primary", icon, action, onDismiss, style }) {
  const { text: color, tint } = TONES[tone];
  const Icon = icon ?? ICON_BY_TONE[tone] ?? Info;
  const isError = tone === "danger";
  useAnnouncement(isError ? message : null);

  return (
    <Row
      gap={10}
      role={isError ? "alert" : undefined}
      style={[styles.banner, { backgroundColor: tint }, style]}
    >
      <Icon size={18} color={color} />
      <Row wrap style={styles.content}>
        <Text variant="captionStrong" color={color} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="captionStrong" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {onDismiss && (
        <IconButton
          variant="plain"
          icon={Close}
          color={color}
          label="Dismiss"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: LAYOUT.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  content: { flex: 1, paddingVertical: SPACING.sm },
  // The action moves under a message that would be narrower than this.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  action: { alignItems: "center", justifyContent: "center", marginVertical: -SPACING.sm },
  actionLabel: { fontWeight: "800", textDecorationLine: "underline" },
  dismiss: { marginHorizontal: -10 },
});
