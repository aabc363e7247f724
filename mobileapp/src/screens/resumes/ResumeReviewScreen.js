import { formatCount } from "@stepwell/rules/text.js";
import { useState } from "react";
import { Button, QueryView, Screen, SegmentedTabs } from "../../components";
import { useResume, useSaveSkills } from "../../hooks/useResumes";
import { useIsAnsweringSuggestion } from "../../hooks/useSuggestions";
import { showToast } from "../../services/toasts";
import { EntryList } from "./EntryList";
import { ParsingProgress } from "./ParsingProgress";
import { ReviewSkillList } from "./ReviewSkillList";
import { useReviewDraft } from "./useReviewDraft";

const TABS = [
  { value: "skills", label: "Skills", title: "Check your skills" },
  { value: "roles", label: "Roles", title: "Check your roles" },
  { value: "education", label: "Education", title: "Check your education" },
  { value: "certifications", label: "Certs", title: "Check your certs" },
];

export function ResumeReviewScreen({ navigation, route }) {
  const resumeQuery = useResume(route.params.resumeId);
  const { data: resume, error } = resumeQuery;
  if (resume?.status === "parsed" && error?.status !== 404) {
    return <Review resume={resume} navigation={navigation} />;
  }
  return (
    <Screen title={TABS[0].title}>
      <QueryView query={resumeQuery}>{() => <ParsingProgress query={resumeQuery} />}</QueryView>
    </Screen>
  );
}

function Review({ resume, navigation }) {
  const [section, setSection] = useState("skills");
  const draft = useReviewDraft(resume);
  const saveSkills = useSaveSkills(resume.id);
  // Saving replaces the whole list, so it waits for a skill that is being accepted.
  const isAnsweringSuggestion = useIsAnsweringSuggestion();
  const skillCountText = formatCount(draft.skills.length, "skill");

  function saveReview() {
    const isFirstSave = !resume.savedAt;
    const edits = draft.skills.map(({ skillId, level, isConfirmed }) => ({
      skillId,
      level,
      isConfirmed,
    }));
    saveSkills.mutate(edits, {
      onSuccess() {
        draft.clearEdits();
        showToast(`${skillCountText} saved`);
        if (isFirstSave) navigation.replace("TargetJob");
        else navigation.goBack();
      },
    });
  }

  const storedCountText = formatCount(resume.skills.length, "skill");
  return (
    <Screen
      title={TABS.find((tab) => tab.value === section).title}
      subtitle={`${resume.fileName} · ${storedCountText} ${resume.savedAt ? "saved" : "found"}`}
      scroll={section !== "skills"}
      header={
        <SegmentedTabs
          label="Resume sections"
          options={TABS}
          value={section}
          onChange={setSection}
        />
      }
      footer={
        <Button
          requiresNetwork
          label={`Save ${skillCountText}`}
          loading={saveSkills.isPending || isAnsweringSuggestion}
          onPress={saveReview}
        />
      }
    >
      {section === "skills" ? (
        <ReviewSkillList resume={resume} draft={draft} />
      ) : (
        <EntryList key={section} resume={resume} section={section} />
      )}
    </Screen>
  );
}
