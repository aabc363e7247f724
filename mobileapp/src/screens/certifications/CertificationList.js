import { useNavigation } from "@react-navigation/native";
import { REMINDER_LEAD_DAYS } from "@stepwell/rules/certifications.js";
import Award from "lucide-react-native/icons/award";
import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";
import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  ScreenScrollView,
  SectionLabel,
} from "../../components";
import { COLORS } from "../../constants/theme";
import { useCertifications } from "../../hooks/useCertifications";
import { useReminderStatus } from "../../hooks/useReminders";
import { CertificationCard } from "./CertificationCard";
import { RenewalBanners } from "./RenewalBanners";

/** The Certifications segment of Learn. It scrolls itself. */
export function CertificationList() {
  const query = useCertifications();
  return (
    <ScreenScrollView>
      <QueryView query={query}>
        {({ items, suggestions }) => (
          <>
            <RecordedCertifications certifications={items} />
            {suggestions.length > 0 && <ResumeSuggestions suggestions={suggestions} />}
          </>
        )}
      </QueryView>
    </ScreenScrollView>
  );
}

function RecordedCertifications({ certifications }) {
  const navigation = useNavigation();
  const { status, allowReminders } = useReminderStatus();
  const addAction = {
    label: "Add a certification",
    icon: Plus,
    onPress: () => navigation.navigate("CertificationForm"),
  };

  if (certifications.length === 0) {
    return (
      <EmptyState
        icon={Award}
        title="Keep your certifications here"
        message={`Certifications and licenses count toward the jobs you aim for, and we remind you ${REMINDER_LEAD_DAYS} days before one expires.`}
        action={addAction}
      />
    );
  }
  return (
    <>
      <RenewalBanners
        certifications={certifications}
        isPermissionDenied={status === "denied"}
        onAllowReminders={allowReminders}
      />
      {certifications.map((certification) => (
        <CertificationCard
          key={certification.id}
          certification={certification}
          hasReminders={status === "on"}
          onPress={() =>
            navigation.navigate("Certification", { certificationId: certification.id })
          }
        />
      ))}
      <Button variant="tonal" {...addAction} />
    </>
  );
}

function ResumeSuggestions({ suggestions }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>Found on your resume</SectionLabel>
      <ListCard>
        {suggestions.map(({ name, issuer }) => (
          <ListRow
            key={name}
            icon={FileText}
            title={name}
            subtitle={issuer}
            aria-label={`Add ${name}`}
            trailing={<Plus size={18} color={COLORS.primary} />}
            onPress={() => navigation.navigate("CertificationForm", { suggestionName: name })}
          />
        ))}
      </ListCard>
    </>
  );
}
