import { typedBudgetSchema } from "@stepwell/rules/schemas/courses.js";
import DollarSign from "lucide-react-native/icons/dollar-sign";
import { useState } from "react";
import { Card, SegmentedTabs, Text, TextField } from "../../components";

const MODES = [
  { value: "any", label: "Any price", description: "We suggest the best fit, paid or free." },
  {
    value: "free",
    label: "Free only",
    description: "Courses in a subscription you already have count as free.",
  },
  {
    value: "budget",
    label: "Budget",
    description: "Courses that cost more, or whose price we don't know, are left out.",
  },
];

function getMode({ isFreeOnly, budget }) {
  if (isFreeOnly) return "free";
  return budget === null ? "any" : "budget";
}

/** `onChange` receives `{ isFreeOnly, budget }` whenever the choice is complete. */
export function BudgetCard({ preferences, onChange }) {
  const [chosenMode, setChosenMode] = useState(null);
  const [typedText, setTypedText] = useState(null);
  const mode = chosenMode ?? getMode(preferences);
  const text = typedText ?? String(preferences.budget ?? "");
  const { data: budget = null, error } = typedBudgetSchema.safeParse(text);

  function selectMode(nextMode) {
    setChosenMode(nextMode);
    onChange({ isFreeOnly: nextMode === "free", budget: nextMode === "budget" ? budget : null });
  }

  function changeBudget(nextText) {
    setTypedText(nextText);
    const result = typedBudgetSchema.safeParse(nextText);
    if (result.success) onChange({ isFreeOnly: false, budget: result.data });
  }

  return (
    <Card>
      <SegmentedTabs label="What to spend" options={MODES} value={mode} onChange={selectMode} />
      {mode === "budget" && (
        <TextField
          label="Most to spend on a learning path"
          icon={DollarSign}
          inputMode="numeric"
          value={text}
          error={typedText === null ? undefined : error?.issues[0].message}
          onChange={changeBudget}
          onBlur={() => setTypedText(text)}
        />
      )}
      <Text variant="caption" color="muted">
        {MODES.find(({ value }) => value === mode).description}
      </Text>
    </Card>
  );
}
