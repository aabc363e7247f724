import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";
import { LAYOUT } from "../constants/theme";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

// The bar does not scroll, so it must leave room for the screen's body at any text size.
const TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: 1.5 };

/** @param props.action An element at the end of the bar, usually an IconButton. */
export function TitleBar({ title, subtitle, onBack, action }) {
  return (
    <Row gap={10} style={styles.bar}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />}
      <View style={styles.text}>
        {Boolean(title) && (
          <Text role="heading" aria-level={1} variant="title" {...TEXT_LIMITS}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted" {...TEXT_LIMITS}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: LAYOUT.touchTarget },
  text: { flex: 1 },
});
