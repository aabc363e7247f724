import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ExternalLink from "lucide-react-native/icons/external-link";
import Pencil from "lucide-react-native/icons/pencil";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import {
  Button,
  Card,
  ConfirmDialog,
  EaseIn,
  HeroCard,
  IconButton,
  ListCard,
  ListRow,
  NotFoundState,
  Pill,
  QueryView,
  Row,
  Screen,
  SectionLabel,
  Text,
} from "../../components";
import { COLORS } from "../../constants/theme";
import { useCertifications, useDeleteCertification } from "../../hooks/useCertifications";
import { useReminderStatus } from "../../hooks/useReminders";
import { openLink } from "../../services/links";
import { formatDate } from "../../utils/format";
import { RenewalPills } from "./RenewalPills";

export function CertificationScreen({ navigation, route }) {
  const { certificationId } = route.params;
  const query = useCertifications();
  const deleteCertification = useDeleteCertification();
  const [isConfirming, setIsConfirming] = useState(false);
  // Stays on screen while the screen animates out.
  const [deletedCertification, setDeletedCertification] = useState(null);
  const certification =
    query.data?.items.find(({ id }) => id === certificationId) ?? deletedCertification;

  function confirmDeletion() {
    setIsConfirming(false);
    setDeletedCertification(certification);
    deleteCertification({ id: certificationId });
    navigation.goBack();
  }

  return (
    <Screen
      title="Certification"
      action={
        certification && (
          <IconButton
            icon={Trash}
            label="Delete this certification"
            onPress={() => setIsConfirming(true)}
          />
        )
      }
      footer={
        certification && (
          <Button
            icon={Pencil}
            label="Edit"
            onPress={() => navigation.navigate("CertificationForm", { certificationId })}
          />
        )
      }
    >
      <QueryView query={query} isEmpty={() => !certification} empty={<NotFoundState />}>
        {() => <CertificationDetails certification={certification} />}
      </QueryView>
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title="Delete this certification?"
        message="Its reminder is canceled, and any skill it raised goes back to its earlier level."
        confirmLabel="Delete certification"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function CertificationDetails({ certification }) {
  const { name, issuer, issuedOn, expiresOn, verifyUrl, skills } = certification;
  const { status } = useReminderStatus();
  return (
    <EaseIn>
      <HeroCard>
        <Text role="heading" aria-level={2} variant="title" color="onDark">
          {name}
        </Text>
        <Text color="onDarkMuted">{issuer}</Text>
        <RenewalPills certification={certification} hasReminders={status === "on"} />
      </HeroCard>
      <ListCard>
        <ListRow icon={CalendarCheck} title="Issued" subtitle={formatDate(issuedOn)} />
        {expiresOn && (
          <ListRow icon={CalendarClock} title="Expiry date" subtitle={formatDate(expiresOn)} />
        )}
        {verifyUrl && (
          <ListRow
            role="link"
            icon={ShieldCheck}
            title="Verify online"
            subtitle={new URL(verifyUrl).hostname}
            trailing={<ExternalLink size={18} color={COLORS.muted} />}
            onPress={() => openLink(verifyUrl)}
          />
        )}
      </ListCard>
      {skills.length > 0 && (
        <>
          <SectionLabel>Linked skills</SectionLabel>
          <Card>
            <Row wrap>
              {skills.map((skill) => (
                <Pill key={skill.id} label={skill.name} />
              ))}
            </Row>
          </Card>
        </>
      )}
    </EaseIn>
  );
}
