import Award from "lucide-react-native/icons/award";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Crown from "lucide-react-native/icons/crown";
import FileCheck from "lucide-react-native/icons/file-check";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import Footprints from "lucide-react-native/icons/footprints";
import Gem from "lucide-react-native/icons/gem";
import Layers from "lucide-react-native/icons/layers";
import ListChecks from "lucide-react-native/icons/list-checks";
import Medal from "lucide-react-native/icons/medal";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Mountain from "lucide-react-native/icons/mountain";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Repeat from "lucide-react-native/icons/repeat";
import Rocket from "lucide-react-native/icons/rocket";
import Route from "lucide-react-native/icons/route";
import Sparkles from "lucide-react-native/icons/sparkles";
import Star from "lucide-react-native/icons/star";
import Target from "lucide-react-native/icons/target";
import TrendingUp from "lucide-react-native/icons/trending-up";
import Zap from "lucide-react-native/icons/zap";

export const ICONS_BY_CODE = {
  "resume-1": FileCheck,
  "analysis-1": Target,
  "analysis-5": Layers,
  "goal-1": Flag,
  "coach-1": MessageCircle,
  "path-1": Route,
  "step-1": Footprints,
  "step-10": TrendingUp,
  "step-25": Mountain,
  "path_completed-1": PartyPopper,
  "assessment-1": ClipboardCheck,
  "assessment-5": ListChecks,
  "bestScore-80": Star,
  "bestScore-100": Gem,
  "certification-1": BadgeCheck,
  "certification-3": Award,
  "streak-3": Flame,
  "streak-7": CalendarCheck,
  "streak-14": Repeat,
  "streak-30": Rocket,
  "learningDays-50": CalendarDays,
  "xp-100": Zap,
  "xp-500": Sparkles,
  "xp-1000": Medal,
  "xp-2500": Crown,
};
