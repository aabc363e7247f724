import { useNavigation } from "@react-navigation/native";
import { describeScore } from "@stepwell/rules/assessments.js";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Timer from "lucide-react-native/icons/timer";
import { ListCard, ListRow } from "../../components";
import { formatDate } from "../../utils/format";

export function AssessmentList({ assessments }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {assessments.map(({ id, skillId, skillName, score, finishedAt }) => (
        <ListRow
          key={id}
          icon={finishedAt ? ClipboardCheck : Timer}
          title={skillName}
          subtitle={
            finishedAt ? `${describeScore(score)} · ${formatDate(finishedAt)}` : "In progress"
          }
          onPress={() => navigation.push("Assessment", { skillId, assessmentId: id })}
        />
      ))}
    </ListCard>
  );
}
