import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import Undo from "lucide-react-native/icons/undo-2";
import Close from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { Chip, ChipGroup, LevelBadge, ListRow, ProgressBar, Quote, Text } from "../../components";
import { SPACING } from "../../constants/theme";

export function SkillRow({ skill, onOpen }) {
  const { name, reason, level } = skill;
  const confidencePercent = Math.round(skill.confidence * 100);
  return (
    <ListRow
      title={name}
      subtitle={reason}
      aria-label={`${name}, level ${level}, ${confidencePercent}% sure. ${reason}`}
      onPress={onOpen}
      trailing={
        <>
          <View style={styles.confidence}>
            <ProgressBar label={`Confidence in ${name}`} value={confidencePercent} />
            <Text variant="small" color="muted" style={styles.confidenceText}>
              {confidencePercent}% sure
            </Text>
          </View>
          <LevelBadge level={level} />
        </>
      }
    />
  );
}

export function DoubtfulSkillRow({ skill, onKeep, onOpen, onRemove }) {
  const { name, evidence } = skill;
  return (
    <View>
      <SkillRow skill={skill} onOpen={onOpen} />
      {evidence.length > 0 && <Quote {...evidence[0]} />}
      <ChipGroup style={styles.actions}>
        <Chip icon={Check} label="Keep" aria-label={`Keep ${name}`} onPress={onKeep} />
        <Chip
          icon={Pencil}
          label="Set level"
          aria-label={`Set level of ${name}`}
          onPress={onOpen}
        />
        <Chip icon={Close} label="Remove" aria-label={`Remove ${name}`} onPress={onRemove} />
      </ChipGroup>
    </View>
  );
}

export function RemovedSkillRow({ skill, onRestore }) {
  const { name } = skill;
  return (
    <ListRow
      title={name}
      action={
        <Chip icon={Undo} label="Restore" aria-label={`Restore ${name}`} onPress={onRestore} />
      }
    />
  );
}

const styles = StyleSheet.create({
  confidence: { width: "26%", gap: SPACING.xxs, paddingTop: SPACING.xxs },
  confidenceText: { fontWeight: "400" },
  actions: { paddingVertical: SPACING.xs },
});
