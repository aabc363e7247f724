import CircleCheck from "lucide-react-native/icons/circle-check";
import Pointer from "lucide-react-native/icons/pointer";
import Sparkles from "lucide-react-native/icons/sparkles";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Button, Pill, Row, Text } from "../../components";
import { CENTERED_COLUMN, COLORS, LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";

const ARROW_SIZE = 18;

/**
 * A step's text and buttons, with an arrow that follows the shared value `tabFrame`. With large
 * text the card stops at half the screen and its text scrolls, so the buttons stay in view.
 */
export function TourCard({
  step,
  countLabel,
  nextLabel,
  isActionDone,
  tabFrame,
  textStyle,
  onBack,
  onNext,
  onSkip,
}) {
  const isShortWindow = useIsShortWindow();
  const arrowStyle = useAnimatedStyle(() => {
    const { x, width } = tabFrame.get();
    return { left: x + (width - ARROW_SIZE) / 2 };
  });

  return (
    <View style={styles.layer}>
      <Animated.View style={[styles.arrow, arrowStyle]} />
      <View style={styles.column}>
        <View testID="tour-card" style={[styles.card, isShortWindow && styles.compactCard]}>
          <ScrollView key={step.tab} tabIndex={0} alwaysBounceVertical={false}>
            <Animated.View style={[styles.text, textStyle]}>
              <Row wrap gap={6}>
                <Text variant="overline" color="muted" style={styles.count}>
                  {countLabel}
                </Text>
                {step.isPremium && <Pill tone="warning" icon={Sparkles} label="Premium" />}
                <Pill label="Example" />
              </Row>
              <Text role="heading" aria-level={1} variant={isShortWindow ? "heading" : "title"}>
                {step.title}
              </Text>
              <Text variant={isShortWindow ? "caption" : "body"} color="muted">
                {step.body}
              </Text>
              {step.action && <ActionPrompt label={step.action} isDone={isActionDone} />}
            </Animated.View>
          </ScrollView>
          <Row wrap style={styles.buttons}>
            <Button compact variant="plain" label="Skip" onPress={onSkip} style={styles.skip} />
            <Button compact variant="tonal" label="Back" onPress={onBack} />
            <Button compact label={nextLabel} onPress={onNext} style={styles.next} />
          </Row>
        </View>
      </View>
    </View>
  );
}

function ActionPrompt({ label, isDone }) {
  const Icon = isDone ? CircleCheck : Pointer;
  const color = isDone ? COLORS.success : COLORS.primary;
  return (
    <Row gap={6}>
      <Icon size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.actionLabel}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  layer: {
    zIndex: 1,
    maxHeight: "50%",
    marginTop: SPACING.sm,
    marginBottom: LAYOUT.tabBarOverhang,
  },
  column: { ...CENTERED_COLUMN, flexShrink: 1, paddingHorizontal: SPACING.sm },
  card: {
    flexShrink: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
  },
  compactCard: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  text: { gap: SPACING.xxs },
  count: { marginRight: "auto" },
  actionLabel: { flex: 1 },
  buttons: { justifyContent: "flex-end" },
  skip: { marginLeft: -SPACING.md, marginRight: "auto" },
  next: { minWidth: 88 },
  arrow: {
    position: "absolute",
    bottom: -ARROW_SIZE / 2 + 2,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    borderRadius: 3,
    backgroundColor: COLORS.card,
    transform: [{ rotate: "45deg" }],
  },
});
