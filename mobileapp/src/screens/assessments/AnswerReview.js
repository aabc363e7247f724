import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import { StyleSheet, View } from "react-native";
import { Pill, Row, Text } from "../../components";
import { SPACING } from "../../constants/theme";

const CORRECT = { label: "Correct", tone: "success", icon: CircleCheck };
const WRONG = { label: "Wrong", tone: "danger", icon: CircleX };
const UNANSWERED = { label: "Not answered", tone: "neutral", icon: CircleDashed };

function getVerdict({ answerIdx }, answer) {
  if (answer === null) return UNANSWERED;
  return answer === answerIdx ? CORRECT : WRONG;
}

/** @param props.answer The index of the option that the user chose, or null. */
export function AnswerReview({ number, question, answer }) {
  const verdict = getVerdict(question, answer);
  return (
    <View accessible style={styles.review}>
      <Row spread wrap>
        <Text variant="overline" color="muted">
          Question {number}
        </Text>
        <Pill {...verdict} />
      </Row>
      <Text variant="bodyStrong">{question.prompt}</Text>
      {verdict === WRONG && <Text color="danger">Your answer: {question.options[answer]}</Text>}
      <Text color="success">Right answer: {question.options[question.answerIdx]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: SPACING.xxs, paddingVertical: SPACING.sm },
});
