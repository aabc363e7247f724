import { IMPORTANCE_LABELS } from "@stepwell/rules/levels.js";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleQuestion from "lucide-react-native/icons/circle-question-mark";
import { StyleSheet, View } from "react-native";
import { Chip, ChipGroup, ListCard, Pill, Row, SectionLabel, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import { useAnswerCredential } from "../../hooks/useAnalyses";
import { useIsOffline } from "../../hooks/useIsOffline";

const STATUS_PILLS = {
  met: { label: "Met", icon: CircleCheck, tone: "success" },
  check: { label: "Worth checking", icon: CircleQuestion, tone: "warning" },
  not_found: { label: "Not found", icon: CircleDashed, tone: "danger" },
};

export function CredentialsSection({ analysis }) {
  if (analysis.credentials.length === 0) return null;
  return (
    <>
      <SectionLabel large>Degrees, licenses and years</SectionLabel>
      <ListCard>
        {analysis.credentials.map((credential) => (
          <CredentialRow key={credential.id} analysisId={analysis.id} credential={credential} />
        ))}
      </ListCard>
    </>
  );
}

function CredentialRow({ analysisId, credential }) {
  const answerCredential = useAnswerCredential();
  const isOffline = useIsOffline();
  const { id: credentialId, name, status, importance, reason, isConfirmed } = credential;

  return (
    <View style={styles.row}>
      <Row>
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        <Pill {...STATUS_PILLS[status]} />
      </Row>
      <Text variant="caption" color="muted">
        {IMPORTANCE_LABELS[importance]} · {reason}
      </Text>
      {(status !== "met" || isConfirmed) && (
        <ChipGroup>
          <Chip
            label="I have this"
            aria-label={`I have this: ${name}`}
            selected={isConfirmed}
            disabled={isOffline || answerCredential.isPending}
            onPress={() =>
              answerCredential.mutate({ analysisId, credentialId, isConfirmed: !isConfirmed })
            }
          />
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, paddingVertical: SPACING.sm },
  name: { flex: 1 },
});
