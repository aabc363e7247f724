import { linkSchema } from "@stepwell/rules/schemas/common.js";
import { postingTextSchema } from "@stepwell/rules/schemas/targetJobs.js";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Briefcase from "lucide-react-native/icons/briefcase";
import Link from "lucide-react-native/icons/link";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";
import {
  Banner,
  Button,
  ControlledField,
  ListCard,
  ListRow,
  RolePicker,
  Screen,
  SegmentedTabs,
} from "../../components";
import { useCreateTargetJob } from "../../hooks/useTargetJobs";
import { useZodForm } from "../../hooks/useZodForm";

const SOURCE_OPTIONS = [
  { value: "url", label: "Link" },
  { value: "text", label: "Paste text" },
];

const formSchema = z.discriminatedUnion("source", [
  z.object({ source: z.literal("url"), url: linkSchema }),
  z.object({ source: z.literal("text"), text: postingTextSchema }),
]);

export function TargetJobScreen({ navigation }) {
  const createJob = useCreateTargetJob();
  const [isPickingRole, setIsPickingRole] = useState(false);
  const { control, handleSubmit, setValue, clearDraft } = useZodForm(formSchema, {
    defaultValues: { source: "url", url: "", text: "" },
    draftKey: "targetJob",
  });
  const source = useWatch({ control, name: "source" });

  function selectSource(nextSource) {
    createJob.reset();
    setValue("source", nextSource);
  }

  function submitJob({ url, text, roleId }) {
    createJob.mutate(
      { url, text, roleId },
      {
        onSuccess(job) {
          clearDraft();
          navigation.navigate("JobReview", { targetJobId: job.id });
        },
        onError(error) {
          if (url && error.status === 422) setValue("source", "text");
        },
      },
    );
  }

  return (
    <Screen
      title="Target job"
      subtitle="What are you aiming for?"
      header={
        <SegmentedTabs
          label="Source of the posting"
          options={SOURCE_OPTIONS}
          value={source}
          onChange={selectSource}
        />
      }
      footer={
        <Button
          label="Read the posting"
          trailingIcon={ArrowRight}
          loading={createJob.isPending}
          requiresNetwork
          onPress={handleSubmit(submitJob)}
        />
      }
    >
      {createJob.error && <Banner tone="danger" message={createJob.error.message} />}
      {source === "url" ? (
        <ControlledField
          key="url"
          control={control}
          name="url"
          label="Link to the posting"
          placeholder="jobs.example.com/data-analyst"
          hint="If the page needs a sign-in, paste its text instead."
          icon={Link}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <ControlledField
          key="text"
          control={control}
          name="text"
          label="Job posting"
          placeholder="Paste the whole posting, title included"
          hint="We skip the benefits and the company's blurb."
          multiline
          inputStyle={styles.postingInput}
        />
      )}
      <ListCard>
        <ListRow
          requiresNetwork
          icon={Briefcase}
          title="No posting? Pick a role"
          subtitle="Compare with its typical skills"
          disabled={createJob.isPending}
          onPress={() => setIsPickingRole(true)}
        />
      </ListCard>
      <RolePicker
        visible={isPickingRole}
        onSelect={(role) => submitJob({ roleId: role.id })}
        onClose={() => setIsPickingRole(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  postingInput: { height: 240 },
});
