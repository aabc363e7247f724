import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import ScanText from "lucide-react-native/icons/scan-text";
import { EaseIn, HeroCard, ListCard, ListRow, Text } from "../../components";
import { ResumeIllustration } from "./ResumeIllustration";

export function UploadIntro() {
  return (
    <>
      <EaseIn>
        <HeroCard>
          <ResumeIllustration />
          <Text centered variant="title" color="onDark">
            Use the resume you have
          </Text>
          <Text centered color="onDarkMuted">
            Any layout and any line of work, in English. A scan or a photo won't work.
          </Text>
        </HeroCard>
      </EaseIn>
      <EaseIn index={1}>
        <ListCard>
          <ListRow
            icon={ScanText}
            title="We read it"
            subtitle="Each skill, with the line that shows it"
          />
          <ListRow
            icon={ListChecks}
            title="You check it"
            subtitle="Keep, change, remove or add anything"
          />
          <ListRow
            icon={Lock}
            title="It stays yours"
            subtitle="Encrypted, never sold, easy to delete"
          />
        </ListCard>
      </EaseIn>
    </>
  );
}
