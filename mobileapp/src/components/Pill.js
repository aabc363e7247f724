import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Contrast from "lucide-react-native/icons/contrast";
import { StyleSheet } from "react-native";
import { RADIUS, SPACING, TONES } from "../constants/theme";
import { Row } from "./Row";
import { Text } from "./Text";

const GAP_STATUSES = {
  have: { label: "Have", icon: CircleCheck },
  partial: { label: "Partial", icon: Contrast },
  missing: { label: "Missing", icon: CircleDashed },
};

/** A small label that can't be pressed. `tone` is a key of TONES. */
export function Pill({ label, icon: Icon, tone = "primary", uppercase = false, style }) {
  const { text, tint } = TONES[tone];
  // The outer row keeps the pill as wide as its label inside a column.
  return (
    <Row style={[styles.container, style]}>
      <Row gap={SPACING.xxs} style={[styles.pill, { backgroundColor: tint }]}>
        {Icon && <Icon size={13} color={text} />}
        <Text variant={uppercase ? "overline" : "small"} color={text} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

/** @param props.status `have`, `partial` or `missing`. */
export function StatusPill({ status, ...pillProps }) {
  return <Pill tone={status} {...GAP_STATUSES[status]} {...pillProps} />;
}

const styles = StyleSheet.create({
  container: { maxWidth: "100%" },
  pill: { flexShrink: 1, paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.tile },
  label: { flexShrink: 1 },
});
