import { StyleSheet, View } from "react-native";

/** Shows its children but keeps touch, the keyboard and screen readers out of them. */
export function Inert({ style, ...viewProps }) {
  return <View aria-hidden inert style={[styles.inert, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
});
