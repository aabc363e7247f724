import { StyleSheet } from "react-native";
import { SPACING } from "../constants/theme";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * The heading of a section: small capitals, or a heavy title when `large`.
 *
 * @param props.action `{ label, onPress }`, shown at the end of the line.
 */
export function SectionLabel({ children, large = false, action, style }) {
  return (
    <Row spread style={[styles.row, style]}>
      <Text
        role="heading"
        aria-level={2}
        variant={large ? "title" : "overline"}
        color={large ? "text" : "muted"}
        style={[styles.label, large && styles.largeLabel]}
      >
        {children}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xxs },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 18 },
  action: { alignItems: "flex-end", justifyContent: "center", marginVertical: -SPACING.sm },
});
