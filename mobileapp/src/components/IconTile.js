import { StyleSheet, View } from "react-native";
import { TONES } from "../constants/theme";

export function IconTile({ icon: Icon, tone = "primary", size = 42 }) {
  const { text, tint } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: tint }]}>
      <Icon size={Math.round(size * 0.48)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
