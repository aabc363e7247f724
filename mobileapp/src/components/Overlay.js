import { useEffect, useLayoutEffect } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import { restoreVisibleToast } from "../services/toasts";
import { ToastHost } from "./ToastHost";

/**
 * A layer over the whole app that hides it from screen readers and stays clear of the keyboard.
 * `onRequestClose` is called for Android's back button and VoiceOver's escape gesture.
 */
export function Overlay({ label, onRequestClose, children }) {
  // KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  useEffect(() => restoreVisibleToast, []);

  const content = (
    <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onRequestClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
      <ToastHost />
    </GestureHandlerRootView>
  );

  // iOS refuses to present a second Modal beside an open one, as the upgrade sheet must.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
