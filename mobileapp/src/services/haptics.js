import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

// Both calls reject on a device without a haptic engine, where no feedback is the right result.

export function playPressHaptic() {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}

export function playSelectionHaptic() {
  selectionAsync().catch(() => {});
}
