import Banknote from "lucide-react-native/icons/banknote";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Route from "lucide-react-native/icons/route";
import Tags from "lucide-react-native/icons/tags";
import Target from "lucide-react-native/icons/target";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { Screen } from "../../components";
import { TopicList } from "./TopicList";

const TOPICS = [
  {
    icon: Target,
    title: "Readiness and hours",
    text: "Our own estimates, from your level in each skill and the level that the job asks for. The AI never supplies a score, a link, a price or a wage.",
  },
  {
    icon: GraduationCap,
    title: "Courses and certifications",
    text: "Titles, links and hours come from the catalog of the provider named on each one. Hours marked “about” are our estimate. Prices change, so check with the provider before you pay.",
  },
  {
    icon: Banknote,
    title: "Salaries",
    text: "US Bureau of Labor Statistics: Occupational Employment and Wage Statistics. Each figure covers a whole occupation, at all levels of experience.",
  },
  {
    icon: TrendingUp,
    title: "Hiring trends",
    text: "Indeed Hiring Lab's Job Postings Index (CC BY 4.0). It's a national index for each sector, not a count of jobs.",
  },
  {
    icon: Route,
    title: "Time to promotion",
    text: "Medians worked out from public, anonymized LiveCareer resumes. They count only people who did move up, so the real wait is often longer.",
  },
  {
    icon: Tags,
    title: "Skills and roles",
    text: "Our own list, checked against O*NET (US Department of Labor, CC BY 4.0). Our reader learned to spot skills from SkillSpan (Zhang et al., 2022) and Green et al. (2022, CC BY 4.0).",
  },
];

export function SourcesScreen() {
  return (
    <Screen title="Sources" subtitle="Where the figures come from">
      <TopicList topics={TOPICS} />
    </Screen>
  );
}
