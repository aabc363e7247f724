import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet } from "react-native";
import { COLORS, RADIUS, SPACING } from "../constants/theme";
import { useIsOffline } from "../hooks/useIsOffline";
import { Row } from "./Row";
import { Text } from "./Text";

export function OfflineNotice() {
  if (!useIsOffline()) return null;
  return (
    <Row gap={6} style={styles.notice}>
      <WifiOff size={13} color={COLORS.onDark} />
      <Text variant="small" color="onDark">
        Offline
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: "center",
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.muted,
  },
});
