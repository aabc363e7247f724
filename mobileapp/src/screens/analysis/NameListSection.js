import { Card, Pill, Row, SectionLabel, Text } from "../../components";

/** A titled card of skill names. Renders nothing when `records` is empty. */
export function NameListSection({ title, description, records, tone, icon }) {
  if (records.length === 0) return null;
  return (
    <>
      <SectionLabel large>{title}</SectionLabel>
      <Card>
        <Text variant="caption" color="muted">
          {description}
        </Text>
        <Row wrap>
          {records.map(({ name }, index) => (
            <Pill key={index} label={name} tone={tone} icon={icon} />
          ))}
        </Row>
      </Card>
    </>
  );
}
