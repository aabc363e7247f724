import { selectItems, shouldLeadWithPriorities } from "@stepwell/rules/analysis.js";
import { formatCount } from "@stepwell/rules/text.js";
import { ListCard, ListRow, Pill, SectionLabel, Text } from "../../components";
import { formatGapHours } from "./analysisText";

function formatGain(pointCount) {
  return pointCount > 0 ? formatCount(pointCount, "point") : "under 1 point";
}

export function PrioritiesSection({ analysis, onSelectItem }) {
  const items = selectItems(analysis, analysis.priorities.itemIds);
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel large>What to do first</SectionLabel>
      <ListCard>
        {items.map((item, index) => (
          <ListRow
            key={item.id}
            leading={<Pill label={String(index + 1)} />}
            title={item.name}
            subtitle={`About ${formatGapHours(item.estHours)} · adds ${formatGain(item.readinessIfClosed - analysis.readiness)}`}
            onPress={() => onSelectItem(item)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="muted">
        These add the most readiness for their hours.
        {shouldLeadWithPriorities(analysis) &&
          ` Closing every gap would take about ${formatGapHours(analysis.totalHours)}.`}
      </Text>
    </>
  );
}
