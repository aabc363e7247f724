import { LEVELS } from "@stepwell/rules/levels.js";
import { isDoubtfulSkill, listSkillIdsToRemove } from "@stepwell/rules/review.js";
import { formatCount } from "@stepwell/rules/text.js";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner, Button, CardSectionList, OneTimeHint, SkillPicker, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import { showUndoToast } from "../../services/toasts";
import { Suggestions } from "../suggestions/Suggestions";
import { ImpliedSkillsToggle } from "./ImpliedSkillsToggle";
import { DoubtfulSkillRow, RemovedSkillRow, SkillRow } from "./ReviewSkillRows";
import { ReviewSkillSheet } from "./ReviewSkillSheet";

const REVIEW_HINT = "Tap a skill to see the line it came from, or to change its level.";

const isImplied = (skill) => skill.impliedBy?.length > 0;

/** Returns `[category, skills]` pairs, in the order in which the categories first occur. */
function groupByCategory(skills) {
  const categories = new Set(skills.map((skill) => skill.category));
  return Array.from(categories, (category) => [
    category,
    skills.filter((skill) => skill.category === category),
  ]);
}

function describeRemoval(name, impliedCount) {
  if (impliedCount === 0) return `${name} removed`;
  return `${name} removed, with ${formatCount(impliedCount, "skill")} it implied`;
}

/** @param props.draft The result of `useReviewDraft`. */
export function ReviewSkillList({ resume, draft }) {
  const { skills, removedSkills, editSkill } = draft;
  const [openSkillId, setOpenSkillId] = useState(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [showsImpliedSkills, setShowsImpliedSkills] = useState(false);
  const impliedSkills = skills.filter(isImplied);
  const directSkills = skills.filter((skill) => !isImplied(skill));
  const openSkill = skills.find((skill) => skill.skillId === openSkillId);
  const restoreSkill = (skillId) => editSkill(skillId, { isRemoved: false });

  function removeSkill({ skillId, name }) {
    const removedIds = listSkillIdsToRemove(skills, skillId);
    removedIds.forEach((removedId) => editSkill(removedId, { isRemoved: true }));
    setOpenSkillId(null);
    showUndoToast(describeRemoval(name, removedIds.length - 1), () =>
      removedIds.forEach(restoreSkill),
    );
  }

  function addSkill({ id: skillId, name, category }) {
    if (removedSkills.some((skill) => skill.skillId === skillId)) restoreSkill(skillId);
    else editSkill(skillId, { name, category, level: LEVELS.working, isRemoved: false });
    setOpenSkillId(skillId);
  }

  const doubtfulSection = {
    key: "doubtful",
    title: "Worth a look",
    rows: directSkills.filter(isDoubtfulSkill),
    rowType: "doubtfulRow",
    renderRow: (skill) => (
      <DoubtfulSkillRow
        skill={skill}
        onKeep={() => editSkill(skill.skillId, { isConfirmed: true })}
        onOpen={() => setOpenSkillId(skill.skillId)}
        onRemove={() => removeSkill(skill)}
      />
    ),
  };
  const suggestionSection = {
    key: "suggestions",
    content: (
      <Suggestions
        document={{ kind: "resumes", id: resume.id }}
        section="skills"
        describeItem={({ reason, level }) => `${reason} · level ${level}`}
        style={styles.suggestions}
      />
    ),
  };
  const renderSkillRow = (skill) => (
    <SkillRow skill={skill} onOpen={() => setOpenSkillId(skill.skillId)} />
  );
  const categorySections = groupByCategory(directSkills).map(([category, categorySkills]) => ({
    key: `category/${category}`,
    title: category,
    rows: categorySkills.filter((skill) => !isDoubtfulSkill(skill)),
    renderRow: renderSkillRow,
  }));
  const impliedSections = [
    {
      key: "impliedToggle",
      content: impliedSkills.length > 0 && (
        <ImpliedSkillsToggle
          skills={impliedSkills}
          isExpanded={showsImpliedSkills}
          onChange={setShowsImpliedSkills}
        />
      ),
    },
    { key: "implied", rows: showsImpliedSkills ? impliedSkills : [], renderRow: renderSkillRow },
  ];
  const removedSection = {
    key: "removed",
    title: "Removed",
    rows: removedSkills,
    rowType: "removedRow",
    renderRow: (skill) => (
      <RemovedSkillRow skill={skill} onRestore={() => restoreSkill(skill.skillId)} />
    ),
  };

  return (
    <>
      <CardSectionList
        sections={[
          doubtfulSection,
          suggestionSection,
          ...categorySections,
          ...impliedSections,
          removedSection,
        ]}
        getRowKey={(skill) => skill.skillId}
        ListHeaderComponent={
          <OneTimeHint name="review" message={REVIEW_HINT} style={styles.hint} />
        }
        ListHeaderComponentStyle={null}
        ListFooterComponent={
          <ListFooter
            isEmpty={skills.length === 0}
            qualities={resume.qualities}
            onAddSkill={() => setIsPickerVisible(true)}
          />
        }
      />
      <SkillPicker
        visible={isPickerVisible}
        addedIds={skills.map((skill) => skill.skillId)}
        onSelect={addSkill}
        onClose={() => setIsPickerVisible(false)}
      />
      {openSkill && (
        <ReviewSkillSheet
          skill={openSkill}
          onChangeLevel={(level) => editSkill(openSkillId, { level, isConfirmed: true })}
          onRemove={() => removeSkill(openSkill)}
          onClose={() => setOpenSkillId(null)}
        />
      )}
    </>
  );
}

function ListFooter({ isEmpty, qualities, onAddSkill }) {
  return (
    <View style={styles.footer}>
      {isEmpty && <Banner message="There are no skills on this list. Add the ones you have." />}
      <Button variant="tonal" icon={Plus} label="Add a skill" onPress={onAddSkill} />
      {qualities.length > 0 && (
        <Text variant="caption" color="muted">
          Personal qualities, noted but not scored: {qualities.map(({ name }) => name).join(", ")}.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: SPACING.xs },
  suggestions: { paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm },
});
