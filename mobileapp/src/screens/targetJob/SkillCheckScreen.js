import { LEVELS } from "@stepwell/rules/levels.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, ListCard, QueryView, Screen, SegmentedTabs, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import { useInventory, useSetLevels } from "../../hooks/useInventory";
import { useDraft } from "../../hooks/useStoredState";
import { useTargetJob } from "../../hooks/useTargetJobs";
import { findUnlistedSkills } from "./unlistedSkills";
import { useRunAnalysis } from "./useRunAnalysis";

const ANSWER_OPTIONS = [
  { value: LEVELS.none, label: "No" },
  { value: LEVELS.basic, label: "A little" },
  { value: LEVELS.working, label: "Often" },
  { value: LEVELS.strong, label: "For years" },
];

export function SkillCheckScreen({ route }) {
  const { targetJobId, resumeId } = route.params;
  const jobQuery = useTargetJob(targetJobId);
  const inventoryQuery = useInventory();
  const setLevels = useSetLevels();
  const { runAnalysis, isRunning } = useRunAnalysis();
  const [answers, setAnswers] = useDraft(`skillCheck.${targetJobId}`, {});

  // A "No" is not saved: as the user's own setting it would override a later resume.
  const usedSkills = Object.entries(answers)
    .filter(([, level]) => level > LEVELS.none)
    .map(([skillId, level]) => ({ skillId, level }));
  const isBusy = setLevels.isPending || isRunning;
  const showScore = () => runAnalysis({ targetJobId, resumeId });

  return (
    <Screen
      title="Have you used these?"
      action={
        <Button
          variant="plain"
          compact
          requiresNetwork
          label="Skip"
          disabled={isBusy}
          onPress={showScore}
        />
      }
      footer={
        <Button
          label="See my score"
          loading={isBusy}
          requiresNetwork
          onPress={() => setLevels.mutate(usedSkills, { onSuccess: showScore })}
        />
      }
    >
      <Text color="muted">
        The job asks for these, and your resume doesn't show them. Each one you've used raises your
        score.
      </Text>
      <QueryView query={jobQuery}>
        {(job) => (
          <QueryView query={inventoryQuery}>
            {(inventory) => (
              <SkillQuestions
                job={job}
                inventory={inventory}
                answers={answers}
                onChange={setAnswers}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

function SkillQuestions({ job, inventory, answers, onChange }) {
  // Kept from the first render, or the rows would vanish as their answers reach the inventory.
  const [skills] = useState(() => findUnlistedSkills(job, inventory));
  return (
    <ListCard>
      {skills.map(({ skillId, name }) => (
        <View key={skillId} style={styles.question}>
          <Text variant="bodyStrong">{name}</Text>
          <SegmentedTabs
            isRadioGroup
            label={name}
            options={ANSWER_OPTIONS}
            value={answers[skillId]}
            onChange={(level) => onChange({ ...answers, [skillId]: level })}
          />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.xs, paddingVertical: SPACING.sm },
});
