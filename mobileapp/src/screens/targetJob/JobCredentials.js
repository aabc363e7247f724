import Close from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Row, SectionLabel, Text } from "../../components";
import { COLORS, SPACING } from "../../constants/theme";
import { RemoveRequirementDialog } from "./RemoveRequirementDialog";

/** The degrees, licences and years that a job asks for. */
export function JobCredentials({ job }) {
  const [credentialToRemove, setCredentialToRemove] = useState(null);
  const closeDialog = () => setCredentialToRemove(null);

  return (
    <View>
      <SectionLabel>Also asks for</SectionLabel>
      {job.credentials.map((credential) => (
        <Row key={credential.id}>
          <Text style={styles.name}>{credential.name}</Text>
          <IconButton
            variant="plain"
            icon={Close}
            color={COLORS.muted}
            label={`Remove ${credential.name}`}
            onPress={() => setCredentialToRemove(credential)}
            style={styles.removeButton}
          />
        </Row>
      ))}
      {credentialToRemove && (
        <RemoveRequirementDialog
          jobId={job.id}
          requirement={credentialToRemove}
          onRemoved={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  removeButton: { marginRight: -SPACING.xs },
});
