import ChevronLeft from "lucide-react-native/icons/chevron-left";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet, View } from "react-native";
import { LAYOUT } from "../constants/theme";
import { useIsOffline } from "../hooks/useIsOffline";
import { IconButton } from "./IconButton";
import { Pill } from "./Pill";
import { Row } from "./Row";
import { Text } from "./Text";

/** @param props.action An element at the end of the bar, usually an IconButton. */
export function TitleBar({ title, subtitle, onBack, action }) {
  const isOffline = useIsOffline();
  return (
    <Row gap={10} style={styles.bar}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />}
      <View style={styles.text}>
        {Boolean(title) && (
          <Text role="heading" aria-level={1} variant="title" numberOfLines={2}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {isOffline && <Pill tone="neutral" icon={WifiOff} label="Offline" />}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: LAYOUT.touchTarget },
  text: { flex: 1 },
});
