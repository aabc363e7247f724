import { StyleSheet, View } from "react-native";
import { BrandMark, Card, Text } from "../../components";
import { COLORS, RADIUS, SPACING } from "../../constants/theme";
import { ReplyMarkdown } from "./ReplyMarkdown";

const AVATAR_SIZE = 28;
const TAIL_RADIUS = 6;

/** What the user wrote, shown as plain text. */
export function UserBubble({ text }) {
  return (
    <View style={[styles.bubble, styles.userBubble]}>
      <Text selectable color="onDark">
        {text}
      </Text>
    </View>
  );
}

/**
 * @param props.text The coach's reply, in Markdown.
 * @param props.children Follows the reply, or replaces it while there is none.
 */
export function AssistantBubble({ text, children }) {
  return (
    <View style={styles.assistantRow}>
      <View accessible role="img" aria-label="Coach">
        <BrandMark size={AVATAR_SIZE} />
      </View>
      <Card style={[styles.bubble, styles.assistantBubble, Boolean(text) && styles.fullWidth]}>
        {Boolean(text) && <ReplyMarkdown text={text} />}
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.card },
  userBubble: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: COLORS.primary,
  },
  assistantRow: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.xs },
  assistantBubble: { flexShrink: 1, borderTopLeftRadius: TAIL_RADIUS },
  // Markdown lists have no intrinsic width, so a bubble that fits its content would collapse.
  fullWidth: { flex: 1 },
});
