import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipGroup, Text } from "../../components";
import { RADIUS, SPACING, TONES } from "../../constants/theme";
import { SetLevelSheet } from "../inventory/SetLevelSheet";

/** Invites the user to update a skill whose steps are done: ticks never change a level. */
export function LevelPrompt({ skill, onDismiss }) {
  const navigation = useNavigation();
  const [isSettingLevel, setIsSettingLevel] = useState(false);
  return (
    <View role="group" aria-label={`Update ${skill.name}`} style={styles.prompt}>
      <Text variant="captionStrong" color="success">
        {skill.name}: all steps done. Update your level to see your readiness move.
      </Text>
      <ChipGroup>
        <Chip label="Set my level" onPress={() => setIsSettingLevel(true)} />
        <Chip
          label="Test this skill"
          onPress={() => navigation.navigate("Assessment", { skillId: skill.skillId })}
        />
        <Chip label="Skip" onPress={onDismiss} />
      </ChipGroup>
      {isSettingLevel && <SetLevelSheet skill={skill} onClose={() => setIsSettingLevel(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    gap: SPACING.xxs,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: TONES.success.tint,
  },
});
