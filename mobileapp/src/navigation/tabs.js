import GraduationCap from "lucide-react-native/icons/graduation-cap";
import House from "lucide-react-native/icons/house";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Target from "lucide-react-native/icons/target";

export const TABS = [
  { name: "Home", path: "", icon: House },
  { name: "Gaps", path: "gaps", icon: Target },
  { name: "Learn", path: "learn", icon: GraduationCap },
  { name: "Coach", path: "coach", icon: MessageCircle },
];
