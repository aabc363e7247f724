import Award from "lucide-react-native/icons/award";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";
import { Card, ListRow } from "../../components";
import { COLORS } from "../../constants/theme";
import { RenewalPills } from "./RenewalPills";

export function CertificationCard({ certification, hasReminders, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        icon={Award}
        title={certification.name}
        subtitle={certification.issuer}
        trailing={<ChevronRight size={18} color={COLORS.muted} />}
      />
      <RenewalPills certification={certification} hasReminders={hasReminders} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 6 },
});
