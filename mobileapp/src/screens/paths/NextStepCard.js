import Award from "lucide-react-native/icons/award";
import BookOpen from "lucide-react-native/icons/book-open";
import Hammer from "lucide-react-native/icons/hammer";
import { ListCard, ListRow, SectionLabel } from "../../components";
import { joinFacts } from "../../utils/format";
import { formatStepFacts } from "./pathText";

const ICONS_BY_KIND = { course: BookOpen, certification: Award, project: Hammer };

/** @param note Optional text that follows the step's facts. */
export function buildStepRowProps(step, note) {
  return {
    icon: ICONS_BY_KIND[step.kind],
    title: step.title,
    subtitle: joinFacts([formatStepFacts(step), note]),
  };
}

export function NextStepCard(listRowProps) {
  return (
    <>
      <SectionLabel large>Next step</SectionLabel>
      <ListCard>
        <ListRow {...listRowProps} />
      </ListCard>
    </>
  );
}
