import { REGION_OPTIONS } from "@stepwell/rules/regions.js";
import { profileSchema } from "@stepwell/rules/schemas/user.js";
import { Button, ControlledField, QueryView, Screen, Select } from "../../components";
import { useUpdateMe } from "../../hooks/useAccount";
import { useMe } from "../../hooks/useMe";
import { useZodForm } from "../../hooks/useZodForm";
import { showToast } from "../../services/toasts";

const TITLE = "Name and region";

export function ProfileScreen({ navigation }) {
  const meQuery = useMe();
  if (meQuery.data) return <ProfileForm account={meQuery.data} onSaved={navigation.goBack} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={meQuery} />
    </Screen>
  );
}

function ProfileForm({ account: { displayName, region }, onSaved }) {
  const form = useZodForm(profileSchema, {
    defaultValues: { displayName, region },
    draftKey: "profile",
  });
  const update = useUpdateMe();

  function finishSaving() {
    form.clearDraft();
    showToast("Your name and region are saved.");
    onSaved();
  }

  const submitForm = form.handleSubmit((profile) =>
    update.mutate(profile, { onSuccess: finishSaving }),
  );

  return (
    <Screen
      title={TITLE}
      footer={
        <Button requiresNetwork label="Save" loading={update.isPending} onPress={submitForm} />
      }
    >
      <ControlledField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Optional. It's what we call you in the app."
        autoComplete="name"
        autoCapitalize="words"
      />
      <ControlledField
        control={form.control}
        name="region"
        as={Select}
        label="Region"
        hint="Salaries are shown for this region first."
        options={REGION_OPTIONS}
      />
    </Screen>
  );
}
