import { StyleSheet, Text } from "react-native";
import Markdown, { MarkdownIt } from "react-native-markdown-display";
import { COLORS, SPACING, TYPOGRAPHY } from "../../constants/theme";
import { openLink } from "../../services/links";

const PARSER = MarkdownIt();

const RENDER_RULES = {
  // Loading an image would send its URL, and anything that the model put in it, to a third party.
  image: () => null,
  link: (node, children, parents, ruleStyles) => (
    <Text
      key={node.key}
      role="link"
      style={ruleStyles.link}
      onPress={() => openLink(node.attributes.href)}
    >
      {children}
    </Text>
  ),
};

/** Returning false stops the library from passing `url` to the system. */
function handleLinkPress(url) {
  openLink(url);
  return false;
}

/** Renders the language model's Markdown. It loads no image and opens only http(s) links. */
export function ReplyMarkdown({ text }) {
  return (
    <Markdown markdownit={PARSER} rules={RENDER_RULES} style={styles} onLinkPress={handleLinkPress}>
      {text}
    </Markdown>
  );
}

const CODE_STYLE = { borderWidth: 0, backgroundColor: COLORS.page, fontSize: 14 };
const LIST_MARKER_STYLE = {
  marginLeft: 0,
  marginRight: SPACING.xs,
  color: COLORS.primary,
  fontWeight: "800",
};

// The keys are the library's rule names.
const styles = StyleSheet.create({
  body: { ...TYPOGRAPHY.body, color: COLORS.text, gap: SPACING.xs },
  paragraph: { marginTop: 0, marginBottom: 0 },
  heading1: TYPOGRAPHY.heading,
  heading2: TYPOGRAPHY.heading,
  heading3: TYPOGRAPHY.heading,
  heading4: TYPOGRAPHY.bodyStrong,
  heading5: TYPOGRAPHY.bodyStrong,
  heading6: TYPOGRAPHY.bodyStrong,
  bullet_list: { gap: SPACING.xxs },
  ordered_list: { gap: SPACING.xxs },
  bullet_list_icon: LIST_MARKER_STYLE,
  ordered_list_icon: LIST_MARKER_STYLE,
  link: { color: COLORS.primary, fontWeight: "600" },
  blockquote: {
    marginLeft: 0,
    paddingHorizontal: SPACING.xs,
    borderLeftWidth: 3,
    borderColor: COLORS.primarySoft,
    backgroundColor: COLORS.card,
  },
  code_inline: { ...CODE_STYLE, padding: 0 },
  code_block: CODE_STYLE,
  fence: CODE_STYLE,
  hr: { backgroundColor: COLORS.divider },
  table: { borderColor: COLORS.border },
  tr: { borderColor: COLORS.border },
});
