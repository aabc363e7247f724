import { isGap } from "@stepwell/rules/analysis.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FilterChips, GapBar, ListCard, Row, StatusPill, Text, Touchable } from "../../components";
import { SPACING } from "../../constants/theme";
import { formatGapDetails, formatGapHours, formatStatusCounts } from "./analysisText";

const FILTER_LABELS = { all: "All", missing: "Missing", partial: "Partial", have: "Have" };

/** One bar for each required skill, under a filter by status. */
export function GapChart({ analysis: { items, counts }, onSelectItem }) {
  const [chosenFilter, setChosenFilter] = useState("all");
  const countsByFilter = { all: items.length, ...counts };
  // A correction can empty the chosen status.
  const filter = countsByFilter[chosenFilter] > 0 ? chosenFilter : "all";
  const options = Object.entries(FILTER_LABELS)
    .filter(([value]) => countsByFilter[value] > 0)
    .map(([value, label]) => ({ value, label: `${label} ${countsByFilter[value]}` }));

  return (
    <View style={styles.chart}>
      <FilterChips
        label="Filter by status"
        options={options}
        value={filter}
        onChange={setChosenFilter}
      />
      <ListCard role="group" aria-label={`Skill gap chart: ${formatStatusCounts(counts)}`}>
        {items
          .filter((item) => filter === "all" || item.status === filter)
          .map((item) => (
            <GapRow key={item.id} item={item} onPress={() => onSelectItem(item)} />
          ))}
      </ListCard>
    </View>
  );
}

function GapRow({ item, onPress }) {
  const { name, status, level, minLevel, estHours } = item;
  const details = formatGapDetails(item);
  const spokenHours = isGap(item) ? `, about ${estHours} hours` : "";

  return (
    <Touchable
      aria-label={`${name}: ${status}. ${details}${spokenHours}`}
      onPress={onPress}
      style={styles.row}
    >
      <Row>
        <Text variant="bodyStrong" style={styles.text}>
          {name}
        </Text>
        <StatusPill status={status} />
      </Row>
      <GapBar level={level} minLevel={minLevel} status={status} />
      <Row>
        <Text variant="caption" color="muted" style={styles.text}>
          {details}
        </Text>
        {isGap(item) && <Text variant="captionStrong">{formatGapHours(estHours)}</Text>}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  row: { gap: SPACING.xxs, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
