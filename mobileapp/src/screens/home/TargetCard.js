import { formatCount } from "@stepwell/rules/text.js";
import { StyleSheet, View } from "react-native";
import { HeroCard, Pill, ReadinessRing, Row, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import { formatStatusCounts } from "../analysis/analysisText";

export function TargetCard({ analysis: { title, counts, readiness, readinessChange }, onPress }) {
  return (
    <HeroCard onPress={onPress}>
      <Row gap={SPACING.sm}>
        <View style={styles.text}>
          <Row>
            <Pill uppercase tone="onDark" label="Your target" />
          </Row>
          <Text variant="title" color="onDark" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" color="onDarkMuted">
            {formatStatusCounts(counts)}
          </Text>
          {readinessChange > 0 && (
            <Text variant="captionStrong" color="accent">
              Up {formatCount(readinessChange, "point")} since you began
            </Text>
          )}
        </View>
        {readiness !== null && <ReadinessRing value={readiness} size={92} />}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 6 },
});
