import { useNavigation } from "@react-navigation/native";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Lock from "lucide-react-native/icons/lock";
import { Chip, ChipScroller, ListCard, ListRow, SectionLabel, Text } from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";

const TITLE = "Gaps your jobs share";

/** @param props.gaps Null on the free plan. */
export function SharedGaps({ gaps, targetCount }) {
  const navigation = useNavigation();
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
    <>
      <SectionLabel>{TITLE}</SectionLabel>
      {gaps.length > 0 ? (
        <ChipScroller>
          {gaps.map(({ skillId, name, targetCount: sharingCount }) => (
            <Chip
              key={skillId}
              icon={GraduationCap}
              label={`${name} · ${sharingCount} of ${targetCount} jobs`}
              onPress={() => navigation.navigate("SkillCourses", { skillIds: skillId, name })}
            />
          ))}
        </ChipScroller>
      ) : (
        <Text color="muted">None so far: each job has gaps of its own.</Text>
      )}
      <SectionLabel>Your jobs, closest first</SectionLabel>
    </>
  );
}
