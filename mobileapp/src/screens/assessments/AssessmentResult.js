import { useNavigation } from "@react-navigation/native";
import { describeScore } from "@stepwell/rules/assessments.js";
import { XP_BY_EVENT_TYPE } from "@stepwell/rules/progress.js";
import Timer from "lucide-react-native/icons/timer";
import Trash from "lucide-react-native/icons/trash";
import Zap from "lucide-react-native/icons/zap";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Banner,
  Button,
  ConfirmDialog,
  EaseIn,
  HeroCard,
  IconButton,
  ListCard,
  Pill,
  ReadinessRing,
  Row,
  Screen,
  SectionLabel,
  Text,
} from "../../components";
import { SPACING } from "../../constants/theme";
import { useDeleteAssessment } from "../../hooks/useAssessments";
import { formatDate } from "../../utils/format";
import { AnswerReview } from "./AnswerReview";

function describeLevelChange({ previousLevel, score }) {
  if (score === previousLevel) return `Level unchanged at ${score}`;
  return `Level ${score > previousLevel ? "up" : "down"} from ${previousLevel} to ${score}`;
}

export function AssessmentResult({ assessment }) {
  const { id, skillName, status, score, previousLevel, questions, answers, finishedAt } =
    assessment;
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAssessment();

  return (
    <Screen
      title={skillName}
      subtitle={`Test result · ${formatDate(finishedAt)}`}
      action={
        <IconButton icon={Trash} label="Delete this test" onPress={() => setIsConfirming(true)} />
      }
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <HeroCard>
        <Row gap={SPACING.md}>
          <ReadinessRing value={score} caption="score" />
          <View style={styles.summary}>
            <Text variant="title" color="onDark">
              {describeScore(score)}
            </Text>
            <Text variant="captionStrong" color={score > previousLevel ? "accent" : "onDarkMuted"}>
              {describeLevelChange(assessment)}
            </Text>
            <Pill tone="onDark" icon={Zap} label={`+${XP_BY_EVENT_TYPE.assessment} XP`} />
          </View>
        </Row>
      </HeroCard>
      {status === "expired" && (
        <Banner icon={Timer} message="Time ran out, so the test was graded as it stood." />
      )}
      <EaseIn index={1}>
        <SectionLabel>Answers</SectionLabel>
        <ListCard>
          {questions.map((question, index) => (
            <AnswerReview
              key={question.prompt}
              number={index + 1}
              question={question}
              answer={answers[index]}
            />
          ))}
        </ListCard>
      </EaseIn>
      <ConfirmDialog
        destructive
        requiresNetwork
        visible={isConfirming}
        title="Delete this test?"
        message={`Its questions and answers are removed, and its score no longer sets your ${skillName} level.`}
        confirmLabel="Delete test"
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate(id, { onSuccess: () => navigation.goBack() })}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 6 },
});
