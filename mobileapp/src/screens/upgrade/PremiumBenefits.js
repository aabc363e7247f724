import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import FileText from "lucide-react-native/icons/file-text";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import MessageCircle from "lucide-react-native/icons/message-circle";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { View } from "react-native";
import { ListRow } from "../../components";

const BENEFITS = [
  {
    icon: GraduationCap,
    title: "Learning paths",
    subtitle: "Real courses in order, with time and cost",
  },
  {
    icon: FileText,
    title: "Unlimited resumes",
    subtitle: "With rewriting aimed at your target job",
  },
  {
    icon: ClipboardCheck,
    title: "Skill tests",
    subtitle: "Ten questions that show your real level",
  },
  {
    icon: TrendingUp,
    title: "Trends and trajectories",
    subtitle: "Demand, pay and routes to your next role",
  },
  {
    icon: MessageCircle,
    title: "Unlimited coaching",
    subtitle: "And priority support from our team",
  },
];

export function PremiumBenefits() {
  return (
    <View>
      {BENEFITS.map((benefit) => (
        <ListRow key={benefit.title} {...benefit} />
      ))}
    </View>
  );
}
