import {
  COURSE_KIND_LABELS,
  COURSE_LENGTHS,
  COURSE_LEVEL_LABELS,
} from "@stepwell/rules/courses.js";
import { StyleSheet, View } from "react-native";
import { Button, Chip, ChipGroup, Row, SectionLabel, Sheet } from "../../components";
import { ALL_GAPS, EMPTY_FILTERS } from "./courseFilters";
import { formatResultCount } from "./courseText";
import { ProviderChips } from "./ProviderChips";

const toOptions = (values, labels) => values.map((value) => ({ value, label: labels[value] }));

const CHOICES = [
  {
    name: "price",
    label: "Price",
    options: toOptions(["free", "paid"], { free: "Free", paid: "Paid" }),
  },
  { name: "length", label: "Length", options: COURSE_LENGTHS },
  {
    name: "level",
    label: "Level",
    options: toOptions(["beginner", "intermediate", "advanced"], COURSE_LEVEL_LABELS),
  },
  {
    name: "kind",
    label: "Type",
    options: toOptions(["course", "certification"], COURSE_KIND_LABELS),
  },
];

function listChoices(gaps) {
  if (gaps.length === 0) return CHOICES;
  const gapOptions = gaps.map(({ id, name }) => ({ value: id, label: name }));
  const options = [{ value: ALL_GAPS, label: "All my gaps" }, ...gapOptions];
  return [{ name: "gap", label: "Gap", options }, ...CHOICES];
}

/** Filters apply as they are chosen. `onChange` receives the changed filters only. */
export function CourseFilterSheet({ isProvidersOnly, filters, gaps, results, onChange, onClose }) {
  const footer = (
    <Row>
      <Button
        variant="tonal"
        label="Clear"
        onPress={() => onChange(isProvidersOnly ? { providerIds: [] } : EMPTY_FILTERS)}
      />
      <Button
        label={results ? `Show ${formatResultCount(results)}` : "Done"}
        onPress={onClose}
        style={styles.mainButton}
      />
    </Row>
  );
  const choices = isProvidersOnly ? [] : listChoices(gaps);
  return (
    <Sheet title={isProvidersOnly ? "Providers" : "Filters"} footer={footer} onClose={onClose}>
      {choices.map(({ name, ...choice }) => (
        <OptionalChoice
          key={name}
          {...choice}
          value={filters[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
      <View>
        {!isProvidersOnly && <SectionLabel>Provider</SectionLabel>}
        <ProviderChips
          label="Provider"
          value={filters.providerIds}
          onChange={(providerIds) => onChange({ providerIds })}
        />
      </View>
    </Sheet>
  );
}

/** At most one of `options`; pressing the chosen one clears it. */
function OptionalChoice({ label, options, value, onChange }) {
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <ChipGroup role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value === value ? null : option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
