import { StyleSheet, View } from "react-native";
import { Text } from "../../components";
import { COLORS, RADIUS } from "../../constants/theme";

export function ProviderTile({ initials, color, size = 42 }) {
  const tileStyle = { width: size, height: size, backgroundColor: color ?? COLORS.muted };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <Text variant="bodyStrong" color="onDark" allowFontScaling={false} style={styles.initials}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.tile },
  initials: { fontSize: 14, fontWeight: "800" },
});
