import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gradient, Text, Touchable } from "../components";
import { CENTERED_COLUMN, COLORS, LAYOUT, RADIUS, SHADOWS, SPACING } from "../constants/theme";
import { TABS } from "./tabs";

const ADD_BUTTON_SIZE = 62;
const MAX_LABEL_SCALE = 1.3;

/**
 * The four tabs around the raised add button. It needs no navigator.
 *
 * @param props.itemRefs Optional refs for measuring, by tab name and under `Add`.
 */
export function TabBar({ activeTab, onSelectTab, onAdd, itemRefs = {} }) {
  const insets = useSafeAreaInsets();
  const { Add: addButtonRef } = itemRefs;
  const tabItems = TABS.map(({ name, icon }) => (
    <TabItem
      key={name}
      ref={itemRefs[name]}
      label={name}
      icon={icon}
      isActive={name === activeTab}
      onPress={() => onSelectTab(name)}
    />
  ));

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {tabItems.slice(0, 2)}
        <View style={styles.item} />
        {tabItems.slice(2)}
      </View>
      <Touchable ref={addButtonRef} aria-label="New analysis" onPress={onAdd} style={styles.add}>
        <Gradient style={styles.addFill}>
          <Plus size={26} color={COLORS.onDark} />
        </Gradient>
      </Touchable>
    </View>
  );
}

function TabItem({ ref, label, icon: Icon, isActive, onPress }) {
  return (
    <Touchable ref={ref} role="tab" aria-selected={isActive} onPress={onPress} style={styles.item}>
      <View style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon size={20} color={isActive ? COLORS.onDark : COLORS.muted} />
      </View>
      <Text
        variant="small"
        color={isActive ? "primary" : "muted"}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CENTERED_COLUMN,
    backgroundColor: COLORS.card,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    boxShadow: SHADOWS.tabBar,
  },
  tabs: { flexDirection: "row", paddingTop: 6, paddingHorizontal: SPACING.xxs },
  item: { flex: 1, alignItems: "center", gap: SPACING.xxs, paddingVertical: SPACING.xxs },
  indicator: {
    width: 50,
    height: 32,
    borderRadius: RADIUS.button,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  activeIndicator: { backgroundColor: COLORS.primary },
  add: {
    position: "absolute",
    top: -LAYOUT.tabBarOverhang,
    alignSelf: "center",
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    padding: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.page,
    boxShadow: SHADOWS.button,
  },
  addFill: { flex: 1, borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
});
