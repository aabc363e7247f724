import { useNavigation } from "@react-navigation/native";
import { isTargetDateAllowed, PAST_DATE_MESSAGE } from "@stepwell/rules/goals.js";
import { MAX_TITLE_LENGTH } from "@stepwell/rules/limits.js";
import { goalSchema } from "@stepwell/rules/schemas/goals.js";
import {
  Button,
  ControlledField,
  DateField,
  DiscardButton,
  Screen,
  SuggestionField,
} from "../../components";
import { useSaveGoal } from "../../hooks/useGoals";
import { useZodForm } from "../../hooks/useZodForm";
import { formatIsoDate } from "../../utils/format";

function createFormSchema(savedDate) {
  const isAllowed = (date) =>
    isTargetDateAllowed(date, { today: formatIsoDate(new Date()), savedDate });
  return goalSchema.extend({
    targetDate: goalSchema.shape.targetDate.refine(isAllowed, PAST_DATE_MESSAGE),
  });
}

/** @param props.goal The goal to edit; omitted for a new one. */
export function GoalForm({ goal = {} }) {
  const { id, title = "", targetRole = "", targetDate = "", notes = "", trajectories = [] } = goal;
  const navigation = useNavigation();
  const saveGoal = useSaveGoal();
  const defaultValues = { title, targetRole, targetDate, notes };
  const { control, handleSubmit, clearDraft } = useZodForm(createFormSchema(targetDate), {
    defaultValues,
    draftKey: `goal.${id ?? "new"}`,
  });

  function discardChanges() {
    clearDraft();
    navigation.goBack();
  }

  function openSavedGoal(savedGoal) {
    clearDraft();
    navigation.popTo("Goal", { goalId: savedGoal.id });
  }

  return (
    <Screen
      title={id ? "Edit goal" : "New goal"}
      footer={
        <Button
          requiresNetwork
          label="Save goal"
          loading={saveGoal.isPending || saveGoal.isSuccess}
          onPress={handleSubmit((values) =>
            saveGoal.mutate({ ...values, id }, { onSuccess: openSavedGoal }),
          )}
        />
      }
    >
      <ControlledField
        control={control}
        name="title"
        label="Title"
        placeholder="Such as “Lead a team”"
        maxLength={MAX_TITLE_LENGTH}
      />
      <ControlledField
        control={control}
        as={SuggestionField}
        kind="roles"
        name="targetRole"
        label="Target role"
        placeholder="Such as Nurse Manager"
        hint={trajectories.length > 0 ? "Changing the role clears this goal's routes." : undefined}
        maxLength={MAX_TITLE_LENGTH}
      />
      <ControlledField control={control} as={DateField} name="targetDate" label="Target date" />
      <ControlledField
        multiline
        control={control}
        name="notes"
        label="Notes (optional)"
        placeholder="Why it matters, and what would help"
      />
      <DiscardButton control={control} initialValues={defaultValues} onDiscard={discardChanges} />
    </Screen>
  );
}
