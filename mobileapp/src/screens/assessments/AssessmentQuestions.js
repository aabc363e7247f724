import { formatCount } from "@stepwell/rules/text.js";
import Timer from "lucide-react-native/icons/timer";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import {
  Banner,
  Button,
  ConfirmDialog,
  EmptyState,
  Row,
  Screen,
  ScreenScrollView,
} from "../../components";
import { useSaveAnswer, useSubmitAssessment } from "../../hooks/useAssessments";
import { useCountdown } from "../../hooks/useCountdown";
import { useIsOffline } from "../../hooks/useIsOffline";
import { getErrorMessage } from "../../services/apiError";
import { Question } from "./Question";
import { TestStatus } from "./TestStatus";

export function AssessmentQuestions({ assessment }) {
  const { id, skillName, questions, answers, deviceEndTime } = assessment;
  const lastIndex = questions.length - 1;
  const unansweredCount = answers.filter((answer) => answer === null).length;
  const firstOpenIndex = unansweredCount > 0 ? answers.indexOf(null) : lastIndex;

  const [questionIndex, setQuestionIndex] = useState(firstOpenIndex);
  const [isConfirming, setIsConfirming] = useState(false);
  const secondsLeft = useCountdown(deviceEndTime);
  const isOffline = useIsOffline();
  const saveAnswer = useSaveAnswer();
  const submit = useSubmitAssessment();

  function submitAnswers() {
    setIsConfirming(false);
    submit.mutate({ id, answers });
  }

  function returnToUnanswered() {
    setIsConfirming(false);
    setQuestionIndex(firstOpenIndex);
  }

  if (secondsLeft === 0) return <AutoSubmission id={id} skillName={skillName} />;

  const footer = (
    <>
      {submit.isError && <Banner tone="danger" message={getErrorMessage(submit.error)} />}
      <Row>
        <Button
          variant="tonal"
          label="Previous"
          disabled={questionIndex === 0}
          onPress={() => setQuestionIndex(questionIndex - 1)}
        />
        {questionIndex < lastIndex ? (
          <Button
            label="Next"
            style={styles.mainButton}
            onPress={() => setQuestionIndex(questionIndex + 1)}
          />
        ) : (
          <Button
            requiresNetwork
            label="Finish test"
            loading={submit.isPending}
            style={styles.mainButton}
            onPress={unansweredCount > 0 ? () => setIsConfirming(true) : submitAnswers}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen
      title={skillName}
      header={
        <TestStatus
          questionIndex={questionIndex}
          answeredCount={answers.length - unansweredCount}
          secondsLeft={secondsLeft}
        />
      }
      footer={footer}
      scroll={false}
    >
      <ScreenScrollView key={questionIndex}>
        {isOffline && (
          <Banner
            tone="warning"
            message="Reconnect before time runs out, or the answers you choose now won't count."
          />
        )}
        <Question
          question={questions[questionIndex]}
          selectedIndex={answers[questionIndex]}
          onSelect={(optionIndex) => saveAnswer({ id, questionIndex, optionIndex })}
        />
      </ScreenScrollView>
      <ConfirmDialog
        visible={isConfirming}
        title={`Finish with ${formatCount(unansweredCount, "question")} unanswered?`}
        message="An unanswered question counts as wrong."
        confirmLabel="Finish anyway"
        cancelLabel="Keep answering"
        onConfirm={submitAnswers}
        onCancel={returnToUnanswered}
      />
    </Screen>
  );
}

/** Submits the test as it stands when the countdown ends. */
function AutoSubmission({ id, skillName }) {
  const { mutate: submit, isError } = useSubmitAssessment();
  useEffect(() => {
    submit({ id });
  }, [id, submit]);

  return (
    <Screen title={skillName}>
      <EmptyState
        icon={Timer}
        title="Time's up"
        message={
          isError
            ? "We couldn't load your result. The answers that reached us in time will still count."
            : "Adding up your score…"
        }
        action={
          isError && {
            label: "Show my result",
            requiresNetwork: true,
            onPress: () => submit({ id }),
          }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
