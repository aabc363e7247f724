import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CENTERED_COLUMN, COLORS, SPACING } from "../../constants/theme";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFade } from "../../hooks/useFade";
import { TabBar } from "../../navigation/TabBar";
import { Inert } from "./Inert";
import { Spotlight } from "./Spotlight";
import { TOUR_STEPS } from "./steps";
import { TourCard } from "./TourCard";
import { useSpotlight } from "./useSpotlight";

/**
 * The example, the card and the tab bar share one column, so the card cannot cover its target.
 *
 * @param props.tab The current step's tab. Any other value shows the first step.
 * @param props.onExit Called for Back on the first step.
 * @param props.onDone Called when the tour is finished or skipped.
 */
export function Tour({ tab, onTabChange, onExit, onDone, doneLabel = "Get started" }) {
  const step = TOUR_STEPS.find((candidate) => candidate.tab === tab) ?? TOUR_STEPS[0];
  const stepIndex = TOUR_STEPS.indexOf(step);
  const previousStep = TOUR_STEPS[stepIndex - 1];
  const nextStep = TOUR_STEPS[stepIndex + 1];
  const countLabel = `Step ${stepIndex + 1} of ${TOUR_STEPS.length}`;
  const goBack = () => (previousStep ? onTabChange(previousStep.tab) : onExit());
  const goForward = () => (nextStep ? onTabChange(nextStep.tab) : onDone());

  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [triedTab, setTriedTab] = useState(null);
  const spotlight = useSpotlight(step.tab);
  const { containerRef, tabRef, targetFrame, tabFrame, measureTargets } = spotlight;
  const { fadeStyle, startFade } = useFade();

  useLayoutEffect(startFade, [startFade, step]);
  useAndroidBack(goBack);
  useAnnouncement(
    isFocused ? `${countLabel}. ${step.title}. ${step.body} ${step.action ?? ""}` : null,
  );

  return (
    <View
      ref={containerRef}
      role="dialog"
      aria-modal
      aria-label="Guided tour"
      onAccessibilityEscape={goBack}
      onLayout={measureTargets}
      style={[styles.page, { paddingTop: Math.max(insets.top, SPACING.sm) }]}
    >
      {isFocused && <StatusBar style="light" />}
      <Animated.View style={[styles.example, fadeStyle]}>
        <step.Example spotlight={spotlight} onAction={() => setTriedTab(step.tab)} />
      </Animated.View>
      <TourCard
        step={step}
        countLabel={countLabel}
        nextLabel={nextStep ? "Next" : doneLabel}
        isActionDone={triedTab === step.tab}
        tabFrame={tabFrame}
        textStyle={fadeStyle}
        onBack={goBack}
        onNext={goForward}
        onSkip={onDone}
      />
      <Inert>
        <TabBar activeTab={step.tab} onSelectTab={onTabChange} itemRefs={{ [step.tab]: tabRef }} />
      </Inert>
      <Spotlight targetFrame={targetFrame} tabFrame={tabFrame} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden", backgroundColor: COLORS.page },
  example: { ...CENTERED_COLUMN, flex: 1 },
});
