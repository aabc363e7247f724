import Award from "lucide-react-native/icons/award";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import FileText from "lucide-react-native/icons/file-text";
import Pencil from "lucide-react-native/icons/pencil";

/** How each source of a skill's level is shown. */
export const CLAIM_SOURCES = {
  resume: { label: "Resume", icon: FileText },
  assessment: { label: "Skill test", icon: ClipboardCheck },
  certification: { label: "Certification", icon: Award },
  manual: { label: "Set by you", icon: Pencil },
};
