import { useNavigation } from "@react-navigation/native";
import { isRemovable, resolveClaims } from "@stepwell/rules/inventory.js";
import { getLevelLabel } from "@stepwell/rules/levels.js";
import Undo from "lucide-react-native/icons/undo-2";
import Close from "lucide-react-native/icons/x";
import { useState } from "react";
import {
  Button,
  ButtonPair,
  Chip,
  ChipGroup,
  ConfirmDialog,
  LevelReasons,
  Pill,
  ProgressBar,
  QueryView,
  SectionLabel,
  Sheet,
} from "../../components";
import { useInventoryEntry, useRemoveSkill, useWithdrawOwnLevel } from "../../hooks/useInventory";
import { useIsOffline } from "../../hooks/useIsOffline";
import { SetLevelSheet } from "./SetLevelSheet";

/** One skill of the inventory: how its level was reached, and the ways to change it. */
export function InventorySheet({ entry, onClose }) {
  const { skillId, name, level } = entry;
  const navigation = useNavigation();
  const entryQuery = useInventoryEntry(skillId);
  const removeSkill = useRemoveSkill();
  const [mode, setMode] = useState("details");
  const showDetails = () => setMode("details");

  function openAssessment() {
    onClose();
    navigation.navigate("Assessment", { skillId });
  }

  if (mode === "setLevel") return <SetLevelSheet skill={entry} onClose={showDetails} />;
  if (mode === "remove") {
    return (
      <ConfirmDialog
        destructive
        requiresNetwork
        title={`Remove ${name}?`}
        message="Your analyses will count it as missing. You can add it again at any time."
        confirmLabel="Remove skill"
        loading={removeSkill.isPending}
        onConfirm={() => removeSkill.mutate(skillId, { onSuccess: onClose })}
        onCancel={showDetails}
      />
    );
  }

  return (
    <Sheet
      title={name}
      accessory={<Pill label={`${level} · ${getLevelLabel(level)}`} />}
      onClose={onClose}
      footer={
        <ButtonPair>
          <Button
            requiresNetwork
            variant="tonal"
            label="Set my level"
            onPress={() => setMode("setLevel")}
          />
          <Button requiresNetwork label="Test this skill" onPress={openAssessment} />
        </ButtonPair>
      }
    >
      <ProgressBar label={`Your level in ${name}`} value={level} height={8} />
      <SectionLabel>How this level was reached</SectionLabel>
      <QueryView query={entryQuery}>
        {({ claims }) => (
          <>
            <LevelReasons claims={claims} />
            <ClaimActions skillId={skillId} claims={claims} onRemove={() => setMode("remove")} />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

function ClaimActions({ skillId, claims, onRemove }) {
  const withdrawOwnLevel = useWithdrawOwnLevel();
  const isOffline = useIsOffline();
  const otherClaims = claims.filter((claim) => claim.source !== "manual");
  const canWithdraw = otherClaims.length > 0 && otherClaims.length < claims.length;
  return (
    <ChipGroup>
      {canWithdraw && (
        <Chip
          icon={Undo}
          label={`Undo my setting (back to ${resolveClaims(otherClaims).level})`}
          disabled={isOffline || withdrawOwnLevel.isPending}
          onPress={() => withdrawOwnLevel.mutate(skillId)}
        />
      )}
      {isRemovable(claims) && <Chip icon={Close} label="Remove" onPress={onRemove} />}
    </ChipGroup>
  );
}
