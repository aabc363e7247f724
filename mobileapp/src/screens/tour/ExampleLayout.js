import { ScrollView, StyleSheet, View } from "react-native";
import { Pill, TitleBar } from "../../components";
import { LAYOUT, SPACING } from "../../constants/theme";
import { Inert } from "./Inert";
import { TARGET_RADIUS } from "./Spotlight";

const TARGET_PADDING = SPACING.xs;
const LONG_TARGET_MIN_HEIGHT = 260;

/**
 * Lays out a tab around its highlighted `children`. When the space above the tour's card is too
 * small, the title and `above` move off the top first, and then the children scroll.
 *
 * @param props.spotlight The result of `useSpotlight`.
 * @param props.below Dimmed content that runs on underneath the tour's card.
 * @param props.isLongTarget The children are a list that scrolls in whatever space is left.
 */
export function ExampleLayout({
  spotlight,
  title,
  subtitle,
  above,
  below,
  isLongTarget = false,
  children,
}) {
  const { targetRef, measureTargets } = spotlight;
  return (
    <>
      <Inert onLayout={measureTargets} style={styles.aboveArea}>
        <View style={styles.above}>
          <TitleBar title={title} subtitle={subtitle} action={<Pill label="Example" />} />
          {above}
        </View>
      </Inert>
      <View style={[styles.targetArea, isLongTarget && styles.longTargetArea]}>
        <View ref={targetRef} testID="tour-target" onLayout={measureTargets} style={styles.target}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.targetContent}
          >
            {children}
          </ScrollView>
        </View>
      </View>
      <Inert>
        <View style={styles.below}>{below}</View>
      </Inert>
    </>
  );
}

const styles = StyleSheet.create({
  aboveArea: { flexShrink: 1, justifyContent: "flex-end" },
  above: { gap: SPACING.xs, paddingHorizontal: LAYOUT.gutter, paddingBottom: SPACING.xs },
  targetArea: { maxHeight: "100%", marginHorizontal: LAYOUT.gutter - TARGET_PADDING },
  longTargetArea: { flexGrow: 1, flexBasis: LONG_TARGET_MIN_HEIGHT },
  target: { flexShrink: 1, borderRadius: TARGET_RADIUS, overflow: "hidden" },
  targetContent: { gap: SPACING.sm, padding: TARGET_PADDING },
  below: {
    position: "absolute",
    top: SPACING.sm,
    right: LAYOUT.gutter,
    left: LAYOUT.gutter,
    gap: SPACING.sm,
  },
});
