import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { Text } from "./Text";

/** Puts a `label` above a form control, and its `error` or else its `hint` below. */
export function FieldFrame({ label, hint, error, style, children }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant="captionStrong">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="captionStrong" color="danger">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
