import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { COLORS, SPACING } from "../constants/theme";
import { useIsOffline } from "../hooks/useIsOffline";
import { IconTile } from "./IconTile";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * A row of a ListCard.
 *
 * @param props.leading An element in place of the tile that `icon` and `tone` draw.
 * @param props.trailing An element in place of the chevron that a pressable row shows.
 * @param props.action A control of its own at the end, outside the row's touch target.
 * @param props.requiresNetwork Disables the row and labels it "Offline" while offline.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  requiresNetwork = false,
  style,
  ...containerProps
}) {
  const isOffline = useIsOffline() && requiresNetwork;
  const caption = isOffline ? "Offline" : subtitle;
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  const showsChevron = isPressable && trailing === undefined && !action;
  return (
    <Row gap={SPACING.xxs} style={style}>
      <Container
        style={styles.content}
        {...containerProps}
        disabled={isOffline || containerProps.disabled}
      >
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {Boolean(caption) && (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          )}
        </View>
        {showsChevron ? <ChevronRight size={18} color={COLORS.muted} /> : trailing}
      </Container>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
