import { StyleSheet, View } from "react-native";
import { COLORS, RADIUS, SHADOWS, SPACING } from "../constants/theme";
import { Divider } from "./Card";
import { ScreenList } from "./Screen";
import { SectionLabel } from "./SectionLabel";

function flattenSection({ key, title, rows = [], rowType = "row", renderRow, content }, getRowKey) {
  if (content) return [{ key, type: key, render: () => content }];

  const rowItems = rows.map((row, index) => ({
    key: `${key}/${getRowKey(row)}`,
    type: rowType,
    render: () => (
      <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
        {renderRow(row)}
      </CardSlice>
    ),
  }));
  if (!title || rows.length === 0) return rowItems;
  const render = () => <SectionLabel style={styles.label}>{title}</SectionLabel>;
  return [{ key, type: "label", render }, ...rowItems];
}

/**
 * Looks like labelled ListCards, but mounts only the rows in view. Other props go to ScreenList.
 *
 * @param props.sections Each is `{ key, title?, rows, renderRow, rowType? }`, or `{ key, content }`
 *   for one element. A section without rows is left out. Rows of one `rowType` are recycled together.
 */
export function CardSectionList({ sections, getRowKey, ...listProps }) {
  return (
    <ScreenList
      data={sections.flatMap((section) => flattenSection(section, getRowKey))}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => item.render()}
      ItemSeparatorComponent={null}
      ListFooterComponentStyle={null}
      {...listProps}
    />
  );
}

function CardSlice({ isFirst, isLast, children }) {
  return (
    <View style={[styles.shadowClip, isLast && styles.lastShadowClip]}>
      <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACING.xs },
  // Keeps a slice's shadow off the slices above and below it.
  shadowClip: { overflow: "hidden", marginHorizontal: -SPACING.sm, paddingHorizontal: SPACING.sm },
  lastShadowClip: { paddingBottom: SPACING.sm },
  slice: { paddingHorizontal: SPACING.md, backgroundColor: COLORS.card, boxShadow: SHADOWS.card },
  firstSlice: {
    paddingTop: SPACING.xxs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSlice: {
    paddingBottom: SPACING.xxs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
