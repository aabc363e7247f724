import { useNavigation } from "@react-navigation/native";
import { IMPORTANCE_LABELS } from "@stepwell/rules/levels.js";
import { computeCoverage } from "@stepwell/rules/pathCoverage.js";
import Award from "lucide-react-native/icons/award";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Contrast from "lucide-react-native/icons/contrast";
import { StyleSheet, View } from "react-native";
import { ListCard, ListRow, Pill, ProgressBar, Row, SectionLabel, Text } from "../../components";
import { SPACING } from "../../constants/theme";

const COVERAGE_PILLS = {
  covered: { label: "Covered", tone: "success", icon: CircleCheck },
  partial: { label: "A start", tone: "primary", icon: Contrast },
};

/** Says how much of each gap the steps amount to, and what the path leaves out. */
export function CoverageSection({ path, omittedCredentials }) {
  const gaps = computeCoverage(path);
  const plannedGaps = gaps.filter((gap) => gap.coverage !== "omitted");
  const omittedGaps = gaps.filter((gap) => gap.coverage === "omitted");
  return (
    <>
      {plannedGaps.length > 0 && <PlannedGaps gaps={plannedGaps} />}
      {omittedGaps.length + omittedCredentials.length > 0 && (
        <Omissions gaps={omittedGaps} credentials={omittedCredentials} />
      )}
    </>
  );
}

function PlannedGaps({ gaps }) {
  return (
    <>
      <SectionLabel large>What it covers</SectionLabel>
      <ListCard>
        {gaps.map(({ name, coverage, plannedHours, estHours, hasCourse }) => (
          <View key={name} style={styles.gap}>
            <Row spread>
              <Text variant="bodyStrong" style={styles.gapName}>
                {name}
              </Text>
              <Pill {...COVERAGE_PILLS[coverage]} />
            </Row>
            <ProgressBar
              label={`Hours planned for ${name}`}
              tone={COVERAGE_PILLS[coverage].tone}
              value={plannedHours}
              max={estHours}
            />
            <Text variant="caption" color="muted">
              {plannedHours} h planned, about {estHours} h needed{hasCourse ? "" : " · no course"}
            </Text>
          </View>
        ))}
      </ListCard>
      {gaps.some((gap) => gap.coverage === "partial") && (
        <Text variant="caption" color="muted">
          “A start” won't close the gap by itself. The rest comes from using the skill.
        </Text>
      )}
    </>
  );
}

function Omissions({ gaps, credentials }) {
  const navigation = useNavigation();
  const importances = [...new Set(gaps.map((gap) => gap.importance))];
  const listNames = (importance) =>
    gaps.filter((gap) => gap.importance === importance).map((gap) => gap.name);
  return (
    <>
      <SectionLabel large>What it leaves out</SectionLabel>
      <ListCard>
        {credentials.map(({ name, reason, courseId }) => (
          <ListRow
            key={name}
            icon={Award}
            tone="warning"
            title={name}
            subtitle={reason}
            onPress={courseId ? () => navigation.navigate("Course", { courseId }) : undefined}
          />
        ))}
        {importances.map((importance) => (
          <ListRow
            key={importance}
            icon={Clock}
            tone="neutral"
            title={IMPORTANCE_LABELS[importance]}
            subtitle={listNames(importance).join(" · ")}
          />
        ))}
      </ListCard>
      {gaps.length > 0 && (
        <Text variant="caption" color="muted">
          A path takes on a few gaps at a time. Update your levels as you go, then plan it again to
          reach these.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gap: { gap: 6, paddingVertical: SPACING.sm },
  gapName: { flex: 1 },
});
