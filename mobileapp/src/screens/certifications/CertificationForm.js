import { useNavigation } from "@react-navigation/native";
import { FUTURE_ISSUE_DATE_MESSAGE } from "@stepwell/rules/certifications.js";
import {
  certificationFieldsSchema,
  MAX_CERTIFICATION_TEXT_LENGTH,
  MAX_LINKED_SKILL_COUNT,
} from "@stepwell/rules/schemas/certifications.js";
import Link from "lucide-react-native/icons/link";
import { useState } from "react";
import { z } from "zod";
import {
  Button,
  ControlledField,
  DateField,
  DiscardButton,
  Screen,
  SuggestionField,
} from "../../components";
import { useSaveCertification } from "../../hooks/useCertifications";
import { useZodForm } from "../../hooks/useZodForm";
import { formatIsoDate } from "../../utils/format";
import { LinkedSkillsField } from "./LinkedSkillsField";

const formSchema = certificationFieldsSchema.safeExtend({
  issuedOn: certificationFieldsSchema.shape.issuedOn.refine(
    (date) => date <= formatIsoDate(new Date()),
    FUTURE_ISSUE_DATE_MESSAGE,
  ),
  // The form holds each skill's name too, so that an unsynced certification can show it.
  skills: z.array(z.object({ id: z.string(), name: z.string() })),
});

function buildDefaultValues({ name, issuer, issuedOn, expiresOn, verifyUrl, skills }) {
  return {
    name: name ?? "",
    issuer: issuer ?? "",
    issuedOn: issuedOn ?? "",
    expiresOn: expiresOn ?? "",
    verifyUrl: verifyUrl ?? "",
    skills: skills ?? [],
  };
}

/** @param props.initialValues A certification to edit, or without an `id` the start of a new one. */
export function CertificationForm({ title, initialValues = {}, draftKey }) {
  const navigation = useNavigation();
  const saveCertification = useSaveCertification();
  const [suggestedSkills, setSuggestedSkills] = useState([]);
  const defaultValues = buildDefaultValues(initialValues);
  const { control, formState, getValues, setValue, handleSubmit, clearDraft } = useZodForm(
    formSchema,
    {
      defaultValues,
      draftKey,
    },
  );

  function applyKnownCertification({ issuer, skills }) {
    if (issuer) setValue("issuer", issuer, { shouldValidate: true });

    // The skills of an earlier choice are replaced; those that the user linked stay.
    const replacedIds = [...suggestedSkills, ...skills].map((skill) => skill.id);
    const keptSkills = getValues("skills").filter((skill) => !replacedIds.includes(skill.id));
    setValue("skills", [...keptSkills, ...skills].slice(0, MAX_LINKED_SKILL_COUNT));
    setSuggestedSkills(skills);
  }

  function closeForm() {
    clearDraft();
    navigation.goBack();
  }

  function submitForm(values) {
    saveCertification({ ...values, id: initialValues.id });
    closeForm();
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label="Save certification"
          loading={formState.isSubmitting || formState.isSubmitSuccessful}
          onPress={handleSubmit(submitForm)}
        />
      }
    >
      <ControlledField
        control={control}
        as={SuggestionField}
        kind="certifications"
        name="name"
        label="Name"
        placeholder="Such as BLS, CPA or PMP"
        maxLength={MAX_CERTIFICATION_TEXT_LENGTH}
        onSelectKnown={applyKnownCertification}
      />
      <ControlledField
        control={control}
        name="issuer"
        label="Issued by"
        hint="For a state license, include the state."
        autoCapitalize="words"
        maxLength={MAX_CERTIFICATION_TEXT_LENGTH}
      />
      <ControlledField control={control} as={DateField} name="issuedOn" label="Issue date" />
      <ControlledField
        control={control}
        as={DateField}
        name="expiresOn"
        label="Expiry date (optional)"
        hint="Leave it empty if it doesn't expire."
      />
      <ControlledField
        control={control}
        name="verifyUrl"
        label="Verification link (optional)"
        placeholder="Where an employer can check it"
        icon={Link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ControlledField control={control} as={LinkedSkillsField} name="skills" />
      <DiscardButton control={control} initialValues={defaultValues} onDiscard={closeForm} />
    </Screen>
  );
}
