import { formatCount, joinNames } from "@stepwell/rules/text.js";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { StyleSheet } from "react-native";
import { ListCard, ListRow } from "../../components";
import { COLORS, SPACING } from "../../constants/theme";

const EXAMPLE_COUNT = 2;

function formatExamples(skills) {
  const names = skills.slice(0, EXAMPLE_COUNT).map((skill) => skill.name);
  const otherCount = skills.length - names.length;
  return joinNames(otherCount > 0 ? [...names, `${otherCount} more`] : names, "and");
}

/** Expands and collapses the `skills` that the resume only implies through other skills. */
export function ImpliedSkillsToggle({ skills, isExpanded, onChange }) {
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <ListCard style={styles.card}>
      <ListRow
        aria-expanded={isExpanded}
        title={`${formatCount(skills.length, "skill")} implied by these`}
        subtitle={formatExamples(skills)}
        trailing={<Chevron size={18} color={COLORS.muted} />}
        onPress={() => onChange(!isExpanded)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
});
