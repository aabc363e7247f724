import Check from "lucide-react-native/icons/check";
import FileText from "lucide-react-native/icons/file-text";
import Link from "lucide-react-native/icons/link";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import Target from "lucide-react-native/icons/target";
import Upload from "lucide-react-native/icons/upload";
import { StyleSheet } from "react-native";
import { Button, EaseIn, HeroCard, ListCard, ListRow, Pill, Row, Text } from "../../components";
import { COLORS, SPACING } from "../../constants/theme";

const STEPS = [
  { icon: FileText, title: "Add your resume", subtitle: "We read your skills and you check them" },
  { icon: Link, title: "Add a job", subtitle: "A link or the pasted text" },
  { icon: Target, title: "See the gap", subtitle: "Skill by skill, with hours to learn" },
];

const STAGES = {
  upload: {
    doneCount: 0,
    title: "Find out how close you are to your next job",
    caption: "PDF, DOCX or TXT, up to 5 MB",
    button: { icon: Upload, label: "Upload your resume" },
  },
  review: {
    doneCount: 0,
    title: "We've read your resume",
    caption: "Check the skills we found, and save them",
    button: { icon: ListChecks, label: "Check your skills" },
  },
  job: {
    doneCount: 1,
    title: "Which job are you aiming for?",
    caption: "Use a link, paste the text or pick a role",
    button: { icon: Link, label: "Add a job" },
  },
  analysis: {
    doneCount: 2,
    title: "Your gap is one step away",
    caption: "Check what the job asks for, then run the analysis",
    button: { icon: Target, label: "See the gap" },
  },
};

/** Home before the first analysis. `stage` is a key of STAGES. */
export function FirstSteps({ stage, onContinue }) {
  const { doneCount, title, caption, button } = STAGES[stage];
  return (
    <>
      <EaseIn>
        <HeroCard>
          <Row>
            <Pill uppercase tone="onDark" label={stage === "upload" ? "Start here" : "Next"} />
          </Row>
          <Text variant="title" color="onDark" style={styles.title}>
            {title}
          </Text>
          <Text color="onDarkMuted">{caption}</Text>
          <Button
            variant="light"
            {...button}
            requiresNetwork
            onPress={onContinue}
            style={styles.button}
          />
        </HeroCard>
      </EaseIn>
      <EaseIn index={1}>
        <ListCard>
          {STEPS.map((step, index) =>
            index < doneCount ? (
              <ListRow
                key={step.title}
                icon={Check}
                tone="success"
                title={step.title}
                subtitle="Done"
              />
            ) : (
              <ListRow key={step.title} {...step} />
            ),
          )}
        </ListCard>
      </EaseIn>
      <EaseIn index={2}>
        <Row gap={SPACING.sm} style={styles.privacy}>
          <Lock size={18} color={COLORS.muted} />
          <Text variant="caption" color="muted" style={styles.privacyText}>
            Your resume is stored encrypted, never sold, and yours to delete at any time.
          </Text>
        </Row>
      </EaseIn>
    </>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 24, lineHeight: 29 },
  button: { marginTop: SPACING.xs },
  privacy: { padding: SPACING.xs },
  privacyText: { flex: 1 },
});
