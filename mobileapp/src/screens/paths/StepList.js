import { isSwappable } from "@stepwell/rules/paths.js";
import Plus from "lucide-react-native/icons/plus";
import Repeat from "lucide-react-native/icons/repeat";
import { useState } from "react";
import { View } from "react-native";
import { Button, IconButton, ListCard, Text } from "../../components";
import { useSetStepDone } from "../../hooks/usePaths";
import { playSelectionHaptic } from "../../services/haptics";
import { AddCourseSheet, SwapSheet } from "./CourseChoiceSheets";
import { LevelPrompt } from "./LevelPrompt";
import { RemoveStepDialog } from "./PathDialogs";
import { StepRow } from "./StepRow";
import { StepSheet } from "./StepSheet";
import { useFinishedSkills } from "./useFinishedSkills";
import { usePathAccess } from "./usePathAccess";

/** @param props.steps The path's steps as `computePathTotals` returns them. */
export function StepList({ path, steps }) {
  const { isPremium, offerUpgrade, requirePremium } = usePathAccess();
  const setStepDone = useSetStepDone(path.id);
  const { finishedSkills, dismissSkill } = useFinishedSkills(path);
  const [overlay, setOverlay] = useState(null);
  const overlayProps = { pathId: path.id, step: overlay?.step, onClose: () => setOverlay(null) };

  const toggleStep = requirePremium((step) => {
    playSelectionHaptic();
    setStepDone(step.id, !step.done);
  });

  function startEdit(name, step) {
    setOverlay(isPremium ? { name, step } : null);
    if (!isPremium) offerUpgrade();
  }

  function renderSwapButton(step) {
    if (step.done || !step.course || !isSwappable(step)) return null;
    return (
      <IconButton
        variant="plain"
        icon={Repeat}
        label={`Swap ${step.title}`}
        onPress={() => startEdit("swap", step)}
      />
    );
  }

  return (
    <>
      {steps.length === 0 ? (
        <Text centered color="muted">
          This path has no steps. Add a course, or plan it again from its menu.
        </Text>
      ) : (
        <ListCard>
          {steps.map((step) => (
            <View key={step.id}>
              <StepRow
                step={step}
                onToggle={() => toggleStep(step)}
                onPress={() => setOverlay({ name: "details", step })}
                action={renderSwapButton(step)}
              />
              {finishedSkills
                .filter((skill) => skill.lastStepId === step.id)
                .map((skill) => (
                  <LevelPrompt
                    key={skill.skillId}
                    skill={skill}
                    onDismiss={() => dismissSkill(skill.skillId)}
                  />
                ))}
            </View>
          ))}
        </ListCard>
      )}
      <Button
        compact
        variant="tonal"
        icon={Plus}
        label="Add a saved course"
        onPress={() => startEdit("add")}
      />
      {overlay?.name === "details" && (
        <StepSheet
          {...overlayProps}
          onSwap={() => startEdit("swap", overlay.step)}
          onRemove={() => startEdit("remove", overlay.step)}
        />
      )}
      {overlay?.name === "swap" && <SwapSheet {...overlayProps} />}
      {overlay?.name === "remove" && <RemoveStepDialog {...overlayProps} />}
      {overlay?.name === "add" && <AddCourseSheet {...overlayProps} steps={steps} />}
    </>
  );
}
