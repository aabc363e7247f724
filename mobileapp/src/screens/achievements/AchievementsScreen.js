import { XP_BY_EVENT_TYPE } from "@stepwell/rules/progress.js";
import { StyleSheet, View } from "react-native";
import {
  EaseIn,
  HeroCard,
  HeroFigure,
  QueryView,
  Row,
  Screen,
  SectionLabel,
  Text,
} from "../../components";
import { SPACING } from "../../constants/theme";
import { useAchievements, useProgressTotals } from "../../hooks/useProgress";
import { BadgeCard } from "./BadgeCard";

const CELL_PADDING = SPACING.sm / 2;

const { step, assessment, certification, analysis } = XP_BY_EVENT_TYPE;
const RULES_TEXT = `A path step earns ${step} XP, a test ${assessment}, a certification ${certification} and an analysis ${analysis}. A step or a test each day keeps your streak going.`;

export function AchievementsScreen() {
  const achievementsQuery = useAchievements();
  const { xp, streak, bestStreak } = useProgressTotals();

  return (
    <Screen title="Achievements">
      <HeroCard>
        <Row spread wrap gap={SPACING.sm}>
          <HeroFigure label="total XP" value={xp.toLocaleString("en-US")} />
          <HeroFigure label="day streak" value={streak} />
          <HeroFigure label="best streak" value={bestStreak} />
        </Row>
      </HeroCard>
      <Text variant="caption" color="muted">
        {RULES_TEXT}
      </Text>
      <QueryView query={achievementsQuery}>
        {({ items }) => <BadgeSections badges={items} />}
      </QueryView>
    </Screen>
  );
}

function BadgeSections({ badges }) {
  const earnedBadges = badges
    .filter((badge) => badge.earnedAt)
    .sort((first, second) => second.earnedAt.localeCompare(first.earnedAt));
  const lockedBadges = badges
    .filter((badge) => !badge.earnedAt)
    .sort((first, second) => second.progress / second.target - first.progress / first.target);
  return (
    <>
      <BadgeGrid index={0} title="Earned" badges={earnedBadges} />
      <BadgeGrid index={1} title="Still to earn" badges={lockedBadges} />
    </>
  );
}

function BadgeGrid({ index, title, badges }) {
  if (badges.length === 0) return null;
  return (
    <EaseIn index={index}>
      <SectionLabel>{`${title} · ${badges.length}`}</SectionLabel>
      <View style={styles.grid}>
        {badges.map((badge) => (
          <View key={badge.code} style={styles.cell}>
            <BadgeCard badge={badge} />
          </View>
        ))}
      </View>
    </EaseIn>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { width: "50%", padding: CELL_PADDING },
});
