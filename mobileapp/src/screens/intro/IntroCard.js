import { useIsFocused } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "../../components";
import { LAYOUT, SPACING } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";
import { IllustrationFrame } from "./IllustrationFrame";

export function IntroCard({ card: { title, body, Illustration }, isActive }) {
  const isShortWindow = useIsShortWindow();
  // A link to sign-in mounts the intro underneath it.
  const isFocused = useIsFocused();
  useAnnouncement(isActive && isFocused ? `${title}. ${body}` : null);

  return (
    <View aria-hidden={!isActive} style={styles.page}>
      <ScrollView
        tabIndex={isActive ? 0 : -1}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isShortWindow && styles.compactContent]}
      >
        <IllustrationFrame isActive={isActive}>
          <Illustration />
        </IllustrationFrame>
        <View style={styles.text}>
          <Text role="heading" aria-level={2} variant={isShortWindow ? "title" : "display"}>
            {title}
          </Text>
          <Text variant={isShortWindow ? "caption" : "bodyLarge"} color="muted">
            {body}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: "100%", height: "100%" },
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: LAYOUT.gutter },
  compactContent: { gap: SPACING.sm },
  text: { gap: SPACING.xs },
});
