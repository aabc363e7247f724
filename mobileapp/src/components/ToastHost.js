import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { CENTERED_COLUMN, COLORS, RADIUS, SHADOWS, SPACING, TONES } from "../constants/theme";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// Clears a footer's button, and the tab bar with its raised button.
const FOOTER_CLEARANCE = 84;

const TOAST_CONFIG = {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  notice: ({ isVisible, text1, props, hide }) =>
    isVisible ? <Notice message={text1} onHide={hide} {...props} /> : null,
};

/** Draws the toasts of services/toasts.js. The host that mounted last is the one in use. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(insets.bottom, SPACING.lg) + FOOTER_CLEARANCE;
  // The library avoids only iOS's keyboard, and Android's doesn't resize an edge-to-edge window.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>
        <Toast
          config={TOAST_CONFIG}
          type="notice"
          position="bottom"
          bottomOffset={bottomOffset}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

function Notice({ message, icon, action, isError, onHide }) {
  const Icon = icon ?? (isError ? TriangleAlert : CircleCheck);

  function handleAction() {
    onHide();
    action.onPress();
  }

  return (
    <View style={[styles.column, !action && styles.passThrough]}>
      <Row role="alert" gap={SPACING.sm} style={styles.notice}>
        <Icon size={20} color={isError ? TONES.warning.bar : COLORS.accent} />
        <Text color="onDark" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={handleAction} style={styles.action}>
            <Text variant="bodyStrong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  column: { ...CENTERED_COLUMN, paddingHorizontal: SPACING.sm },
  // The controls under a toast must keep working.
  passThrough: { pointerEvents: "none" },
  notice: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.text,
    boxShadow: SHADOWS.hero,
  },
  message: { flex: 1, paddingVertical: SPACING.md, fontWeight: "600" },
  action: { alignItems: "center", justifyContent: "center" },
});
