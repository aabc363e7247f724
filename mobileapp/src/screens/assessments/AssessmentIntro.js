import { useNavigation } from "@react-navigation/native";
import {
  POINTS_PER_QUESTION,
  QUESTION_COUNT,
  TIME_LIMIT_MINUTES,
} from "@stepwell/rules/assessments.js";
import { getLevelLabel } from "@stepwell/rules/levels.js";
import { PLAN_LIMIT_MESSAGES } from "@stepwell/rules/plans.js";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import Timer from "lucide-react-native/icons/timer";
import { useEffect } from "react";
import {
  Banner,
  Button,
  EaseIn,
  HeroCard,
  ListCard,
  ListRow,
  Pill,
  QueryView,
  Screen,
  SectionLabel,
  Text,
} from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";
import { useAssessments, useStartAssessment } from "../../hooks/useAssessments";
import { getErrorMessage } from "../../services/apiError";
import { AssessmentList } from "./AssessmentList";

const TEST_RULES = [
  {
    icon: ListChecks,
    title: `${QUESTION_COUNT} questions`,
    subtitle: `Multiple choice, written by AI, and worth ${POINTS_PER_QUESTION} points each.`,
  },
  {
    icon: Timer,
    title: `${TIME_LIMIT_MINUTES} minutes`,
    subtitle: "The clock keeps running if you leave. Unanswered questions count as wrong.",
  },
  {
    icon: ArrowUpDown,
    title: "Your score replaces your level",
    subtitle: "It can go up or down, and your gap analyses follow it.",
  },
];

export function AssessmentIntro({ skillId }) {
  const navigation = useNavigation();
  const query = useAssessments(skillId);
  // A cached `currentId` may name a test whose result the user has seen since.
  const currentId = query.isFetchedAfterMount && query.isSuccess ? query.data.currentId : null;

  useEffect(() => {
    if (currentId) navigation.setParams({ assessmentId: currentId });
  }, [currentId, navigation]);

  return (
    <Screen title="Skill test" footer={query.data && <StartControls skillId={skillId} />}>
      <QueryView query={query}>
        {({ skill, items }) => (
          <EaseIn>
            <HeroCard>
              <Pill uppercase tone="onDark" label={skill.category} />
              <Text variant="display" color="onDark">
                {skill.name}
              </Text>
              <Text variant="bodyStrong" color="accent">
                Your level now: {skill.level} · {getLevelLabel(skill.level)}
              </Text>
            </HeroCard>
            <ListCard>
              {TEST_RULES.map((rule) => (
                <ListRow key={rule.title} {...rule} />
              ))}
            </ListCard>
            {items.length > 0 && (
              <>
                <SectionLabel>Earlier tests</SectionLabel>
                <AssessmentList assessments={items} />
              </>
            )}
          </EaseIn>
        )}
      </QueryView>
    </Screen>
  );
}

function getStartLabel({ isPending, isError }) {
  if (isPending) return "Writing your questions…";
  return isError ? "Try again" : "Start the test";
}

function StartControls({ skillId }) {
  const navigation = useNavigation();
  const { isPremium, openUpgradeSheet } = useUpgrade();
  const start = useStartAssessment();

  function startTest() {
    start.mutate(skillId, { onSuccess: ({ id }) => navigation.setParams({ assessmentId: id }) });
  }

  if (!isPremium) {
    return (
      <>
        <Banner icon={Lock} message={PLAN_LIMIT_MESSAGES.assessments} />
        <Button label="See Premium" onPress={() => openUpgradeSheet("assessments")} />
      </>
    );
  }
  return (
    <>
      {start.isError && <Banner tone="danger" message={getErrorMessage(start.error)} />}
      <Button
        requiresNetwork
        label={getStartLabel(start)}
        loading={start.isPending}
        onPress={startTest}
      />
    </>
  );
}
