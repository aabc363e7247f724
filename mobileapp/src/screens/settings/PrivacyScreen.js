import Lock from "lucide-react-native/icons/lock";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import { Screen } from "../../components";
import { TopicList } from "./TopicList";

const TOPICS = [
  {
    icon: Lock,
    title: "Stored encrypted",
    text: "Your resumes, the lines we quote from them, your skill tests and your coach messages are encrypted on our servers. This phone keeps a copy of what you've opened, so it works offline, until you sign out.",
  },
  {
    icon: Trash,
    title: "Yours to delete",
    text: "You can delete a resume, a test or your whole account in Settings. It happens at once, and you don't have to ask us.",
  },
  {
    icon: ShieldCheck,
    title: "Never sold",
    text: "We never sell your data or pass it to employers or advertisers. The AI that reads your resume runs on our own servers.",
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Privacy" subtitle="What happens to your data">
      <TopicList topics={TOPICS} />
    </Screen>
  );
}
