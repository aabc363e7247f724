import { listFinishedSkills } from "@stepwell/rules/pathCoverage.js";
import { useInventory } from "../../hooks/useInventory";
import { useDraft } from "../../hooks/useStoredState";

const NO_SKILL_IDS = [];

/** The skills whose steps are all done and whose level the user has neither changed nor kept. */
export function useFinishedSkills(path) {
  const entries = useInventory().data?.items;
  const [dismissedIds, setDismissedIds] = useDraft(`levelPrompts.${path.id}`, NO_SKILL_IDS);
  const getLevel = (skillId) => entries.find((entry) => entry.skillId === skillId)?.level ?? 0;
  return {
    finishedSkills: listFinishedSkills(path).filter(
      ({ skillId, level }) =>
        entries && getLevel(skillId) === level && !dismissedIds.includes(skillId),
    ),
    dismissSkill: (skillId) => setDismissedIds([...dismissedIds, skillId]),
  };
}
