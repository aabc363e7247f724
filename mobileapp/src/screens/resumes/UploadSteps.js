import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import FileX from "lucide-react-native/icons/file-x";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import {
  Banner,
  Button,
  Card,
  HeroCard,
  ListCard,
  ListRow,
  ProgressBar,
  Text,
} from "../../components";
import { COLORS, SPACING } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { ResumeIllustration } from "./ResumeIllustration";

const ICON_SIZE = 24;
const UPLOADED_PERCENT = 60;

const STEPS = [
  {
    name: "upload",
    title: "Upload",
    activeText: "Sending your file",
    doneText: "Stored encrypted",
    startPercent: 0,
  },
  {
    name: "parsing",
    title: "Reading",
    activeText: "Finding skills, roles and education",
    doneText: "Every line read",
    startPercent: 75,
  },
  { name: "done", title: "Done", doneText: "Ready for you to check", startPercent: 100 },
];

function describeStep(step, state) {
  const appearances = {
    waiting: { subtitle: "Waiting", icon: <Circle size={ICON_SIZE} color={COLORS.primarySoft} /> },
    active: {
      subtitle: step.activeText,
      icon: <ActivityIndicator aria-hidden color={COLORS.primary} />,
    },
    done: {
      subtitle: step.doneText,
      icon: <CircleCheck size={ICON_SIZE} color={COLORS.success} />,
    },
    failed: { subtitle: "Didn't work", icon: <CircleX size={ICON_SIZE} color={COLORS.danger} /> },
  };
  const { subtitle, icon } = appearances[state];
  return { title: step.title, subtitle, leading: <View style={styles.icon}>{icon}</View> };
}

/**
 * @param props.step `upload`, `parsing` or `done`.
 * @param props.sentShare How much of the file has been sent, from 0 to 1, during `upload`.
 * @param props.failure `{ message, onRetry? }` when the step has failed.
 */
export function UploadSteps({ fileName, step, sentShare = 0, failure }) {
  const currentIndex = STEPS.findIndex(({ name }) => name === step);
  const { activeText, doneText, startPercent } = STEPS[currentIndex];
  useAnnouncement(failure ? null : (activeText ?? doneText));

  function getState(index) {
    if (index < currentIndex || step === "done") return "done";
    if (index > currentIndex) return "waiting";
    return failure ? "failed" : "active";
  }

  return (
    <>
      {failure ? (
        <FailureCard fileName={fileName} {...failure} />
      ) : (
        <ProgressCard fileName={fileName} percent={startPercent + sentShare * UPLOADED_PERCENT} />
      )}
      <ListCard>
        {STEPS.map((listedStep, index) => (
          <ListRow key={listedStep.name} {...describeStep(listedStep, getState(index))} />
        ))}
      </ListCard>
    </>
  );
}

function ProgressCard({ fileName, percent }) {
  return (
    <HeroCard style={styles.hero}>
      <ResumeIllustration />
      <Text centered variant="heading" color="onDark" numberOfLines={2}>
        {fileName}
      </Text>
      <ProgressBar tone="onDark" label="Progress" value={percent} />
    </HeroCard>
  );
}

function FailureCard({ fileName, message, onRetry }) {
  return (
    <Card style={styles.failure}>
      <ListRow icon={FileX} tone="danger" title="Your resume wasn't added" subtitle={fileName} />
      <Banner tone="danger" message={message} />
      {onRetry && (
        <Button
          compact
          requiresNetwork
          variant="tonal"
          icon={RotateCw}
          label="Try again"
          onPress={onRetry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm },
  failure: { paddingTop: SPACING.xs },
  icon: { width: ICON_SIZE },
});
