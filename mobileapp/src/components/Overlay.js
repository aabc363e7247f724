import { useEffect, useLayoutEffect, useSyncExternalStore } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import { getIsBrowserOpen, subscribeToBrowser } from "../services/links";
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
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
      <ToastHost />
    </GestureHandlerRootView>
  );

  // iOS refuses to present a second Modal beside an open one, as the upgrade sheet must.
  if (Platform.OS === "ios") {
    return <WindowOverlay onRequestClose={onRequestClose}>{content}</WindowOverlay>;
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

function WindowOverlay({ onRequestClose, children }) {
  // A FullWindowOverlay stays above everything in the window, the in-app browser included.
  const isHidden = useSyncExternalStore(subscribeToBrowser, getIsBrowserOpen);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
      <View
        // A flattened view would not receive the escape gesture.
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
});
