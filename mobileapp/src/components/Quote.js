import { StyleSheet, View } from "react-native";
import { COLORS, SPACING } from "../constants/theme";
import { Text } from "./Text";

/** A line of a document, with the characters from `start` up to `end` highlighted. */
export function Quote({ text, start = 0, end = 0 }) {
  return (
    <View style={styles.quote}>
      <Text>
        {text.slice(0, start)}
        {end > start && <Text style={styles.highlight}>{text.slice(start, end)}</Text>}
        {text.slice(end)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: 10, borderLeftWidth: 3, borderLeftColor: COLORS.primarySoft },
  highlight: {
    fontWeight: "700",
    backgroundColor: COLORS.highlight,
    borderRadius: SPACING.xxs,
    paddingHorizontal: 2,
  },
});
