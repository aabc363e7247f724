import { QUESTION_COUNT } from "@stepwell/rules/assessments.js";
import Timer from "lucide-react-native/icons/timer";
import { StyleSheet } from "react-native";
import { ProgressBar, Row, Text } from "../../components";
import { COLORS, SPACING } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatCountdown } from "../../utils/format";

const WARNING_SECONDS = 60;

export function TestStatus({ questionIndex, answeredCount, secondsLeft }) {
  const isLastMinute = secondsLeft <= WARNING_SECONDS;
  const color = isLastMinute ? COLORS.danger : COLORS.text;
  const position = `Question ${questionIndex + 1} of ${QUESTION_COUNT}`;
  const countdown = formatCountdown(secondsLeft);
  useAnnouncement(position);
  useAnnouncement(isLastMinute ? "One minute left" : null);

  return (
    <>
      <Row spread wrap>
        <Text variant="overline" color="muted">
          {position}
        </Text>
        <Row accessible role="timer" aria-label={`${countdown} left`} gap={SPACING.xxs}>
          <Timer size={18} color={color} />
          <Text variant="heading" color={color} style={styles.countdown}>
            {countdown}
          </Text>
        </Row>
      </Row>
      <ProgressBar label="Questions answered" value={answeredCount} max={QUESTION_COUNT} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ["tabular-nums"] },
});
