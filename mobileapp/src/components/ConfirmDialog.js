import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog } from "react-native-paper";
import { COLORS, RADIUS, SPACING } from "../constants/theme";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

/** Asks before an action. `loading` and `requiresNetwork` apply to the confirm button. */
export function ConfirmDialog({
  visible = true,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive = false,
  loading = false,
  requiresNetwork = false,
  onConfirm,
  onCancel,
}) {
  if (!visible) return null;
  return (
    <Overlay label={title} onRequestClose={onCancel}>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <View style={styles.body}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            <Text color="muted" style={styles.message}>
              {message}
            </Text>
            <Button
              variant={destructive ? "danger" : "gradient"}
              label={confirmLabel}
              loading={loading}
              requiresNetwork={requiresNetwork}
              onPress={onConfirm}
            />
            <Button compact variant="plain" label={cancelLabel} onPress={onCancel} />
          </ScrollView>
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    width: "88%",
    maxWidth: 380,
    maxHeight: "90%",
    borderRadius: RADIUS.hero,
    backgroundColor: COLORS.card,
  },
  body: { flexShrink: 1 },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  message: { marginBottom: SPACING.sm },
});
