import { ScrollView, StyleSheet, View } from "react-native";
import { COLORS, LAYOUT, RADIUS, SPACING } from "../constants/theme";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const CHIP_GAP = 6;

/** A small button. With a boolean `selected` it is a checkbox, unless `role` says "radio". */
export function Chip({ label, icon: Icon, selected, style, ...touchableProps }) {
  const color = selected ? COLORS.onDark : COLORS.text;
  return (
    <Touchable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <Row gap={SPACING.xxs} style={[styles.chip, selected && styles.selected]}>
        {Icon && <Icon size={15} color={color} />}
        <Text variant="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ style, ...viewProps }) {
  return <View style={[styles.group, style]} {...viewProps} />;
}

/** One line of chips that scrolls sideways to the screen's edges. */
export function ChipScroller({ children, ...viewProps }) {
  return (
    <View style={styles.scroller} {...viewProps}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollerContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** A choice of one among `options`, each `{ value, label }`. `label` names the group. */
export function FilterChips({ label, options, value, onChange }) {
  return (
    <ChipScroller role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", justifyContent: "center", borderRadius: RADIUS.card },
  chip: {
    minHeight: 36,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  selected: { borderColor: COLORS.text, backgroundColor: COLORS.text },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: CHIP_GAP },
  scroller: { marginHorizontal: -LAYOUT.gutter, marginVertical: -SPACING.xxs },
  scrollerContent: { gap: CHIP_GAP, paddingHorizontal: LAYOUT.gutter },
});
