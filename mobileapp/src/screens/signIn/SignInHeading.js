import { StyleSheet, useWindowDimensions } from "react-native";
import { BrandMark, EaseIn, Text } from "../../components";
import { SPACING } from "../../constants/theme";

// On a shorter phone the mark would push the field under the keyboard.
const MIN_HEIGHT_WITH_MARK = 700;

export function SignInHeading({ title, message }) {
  const showsMark = useWindowDimensions().height >= MIN_HEIGHT_WITH_MARK;
  return (
    <EaseIn style={[styles.heading, showsMark && styles.spacious]}>
      {showsMark && <BrandMark />}
      <Text centered role="heading" aria-level={1} variant="display" style={styles.title}>
        {title}
      </Text>
      <Text centered variant="bodyLarge" color="muted" style={styles.message}>
        {message}
      </Text>
    </EaseIn>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: 10, marginBottom: SPACING.md },
  spacious: { marginTop: SPACING.xxl },
  title: { marginTop: SPACING.xs },
  message: { maxWidth: "100%" },
});
