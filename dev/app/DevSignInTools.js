import { Button, Card, Chip, ChipGroup, SectionLabel } from "@stepwell/mobileapp/src/components";
import { useServices } from "@stepwell/mobileapp/src/context/ServicesContext";
import { openLink } from "@stepwell/mobileapp/src/services/links";
import Inbox from "lucide-react-native/icons/inbox";

const TEST_LOGINS = ["free@example.com", "premium@example.com"];

/** Shown under both sign-in forms. Only the e-mail form passes `onSelectEmail`. */
export function DevSignInTools({ onSelectEmail }) {
  const { apiUrl } = useServices();
  return (
    <Card>
      <SectionLabel>Development build</SectionLabel>
      {onSelectEmail && (
        <ChipGroup>
          {TEST_LOGINS.map((email) => (
            <Chip key={email} label={email} onPress={() => onSelectEmail(email)} />
          ))}
        </ChipGroup>
      )}
      <Button
        compact
        variant="tonal"
        icon={Inbox}
        label="Open the dev inbox"
        onPress={() => openLink(`${apiUrl}/dev/inbox`)}
      />
    </Card>
  );
}
