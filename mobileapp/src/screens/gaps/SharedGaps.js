import Lock from "lucide-react-native/icons/lock";
import { Card, ListCard, ListRow, Pill, Row, Text } from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";

const TITLE = "Gaps your jobs share";

/** @param props.gaps Null on the free plan. */
export function SharedGaps({ gaps, targetCount }) {
  const { openUpgradeSheet } = useUpgrade();
  if (!gaps) {
    return (
      <ListCard>
        <ListRow
          icon={Lock}
          title={TITLE}
          subtitle="Premium shows which skills help with several at once"
          onPress={() => openUpgradeSheet("insights")}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {TITLE}
      </Text>
      <Text variant="caption" color="muted">
        {gaps.length > 0
          ? "Learn one of these and several scores rise."
          : "None so far: each job has gaps of its own."}
      </Text>
      {gaps.length > 0 && (
        <Row wrap>
          {gaps.map((gap) => (
            <Pill
              key={gap.skillId}
              tone="warning"
              label={`${gap.name} · ${gap.targetCount} of ${targetCount}`}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
