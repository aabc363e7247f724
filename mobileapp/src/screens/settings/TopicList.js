import { StyleSheet } from "react-native";
import { Card, EaseIn, IconTile, Row, Text } from "../../components";
import { SPACING } from "../../constants/theme";

/** A card for each of `topics`: `{ icon, title, text }`. */
export function TopicList({ topics }) {
  return topics.map(({ icon, title, text }, index) => (
    <EaseIn key={title} index={index}>
      <Card>
        <Row gap={SPACING.sm}>
          <IconTile icon={icon} size={36} />
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
        </Row>
        <Text color="muted">{text}</Text>
      </Card>
    </EaseIn>
  ));
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
