import { COURSE_LENGTHS } from "@stepwell/rules/courses.js";
import { formatCount } from "@stepwell/rules/text.js";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { StyleSheet, View } from "react-native";
import { Chip, ChipScroller, IconButton, Row, SearchField } from "../../components";
import { LAYOUT, SPACING } from "../../constants/theme";
import { ALL_GAPS, hasActiveFilters } from "./courseFilters";

const [SHORT_LENGTH] = COURSE_LENGTHS;

/** The search field and the most used filters. `onChange` receives the changed filters only. */
export function CourseSearchBar({
  text,
  filters,
  gaps,
  onTextChange,
  onChange,
  onOpenFilters,
  onOpenProviders,
}) {
  const selectedGap = gaps.find(({ id }) => id === filters.gap);
  const providerCount = filters.providerIds.length;

  function renderToggle(label, name, value) {
    const isSelected = filters[name] === value;
    return (
      <Chip
        label={label}
        selected={isSelected}
        onPress={() => onChange({ [name]: isSelected ? null : value })}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <Row>
        <SearchField
          label="Skill, course or provider"
          placeholder="Skill, course, provider"
          value={text}
          onChange={onTextChange}
          style={styles.field}
        />
        <IconButton
          icon={SlidersHorizontal}
          label="Filters"
          variant={hasActiveFilters({ ...filters, gap: null }) ? "primary" : "card"}
          onPress={onOpenFilters}
        />
      </Row>
      <ChipScroller>
        {gaps.length > 0 &&
          renderToggle(selectedGap?.name ?? "For my gaps", "gap", selectedGap?.id ?? ALL_GAPS)}
        {renderToggle("Free", "price", "free")}
        {renderToggle(SHORT_LENGTH.label, "length", SHORT_LENGTH.value)}
        <Chip
          role="button"
          aria-checked={undefined}
          label={providerCount > 0 ? formatCount(providerCount, "provider") : "Provider"}
          selected={providerCount > 0}
          onPress={onOpenProviders}
        />
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: LAYOUT.gutter,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.xs,
  },
  field: { flex: 1 },
});
