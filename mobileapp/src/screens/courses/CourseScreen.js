import {
  COURSE_KIND_LABELS,
  COURSE_LEVEL_LABELS,
  findCoveredGaps,
} from "@stepwell/rules/courses.js";
import { formatMonth } from "@stepwell/rules/months.js";
import ExternalLink from "lucide-react-native/icons/external-link";
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  HeroCard,
  ListCard,
  ListRow,
  Pill,
  QueryView,
  Row,
  Screen,
  SectionLabel,
  StatusPill,
  Text,
} from "../../components";
import { useActiveGaps, useCourse, useCourseSaving } from "../../hooks/useCourses";
import { openLink } from "../../services/links";
import { formatGapDetails } from "../analysis/analysisText";
import { CourseFacts } from "./CourseFacts";
import { CourseRow } from "./CourseRow";
import { SaveCourseButton } from "./SaveCourseButton";

export function CourseScreen({ route, navigation }) {
  const query = useCourse(route.params.courseId);
  const { isSaved, setSaved } = useCourseSaving();
  const course = query.data;
  const saveButton = course && (
    <SaveCourseButton
      title={course.title}
      isSaved={isSaved(course)}
      onChange={(isNowSaved) => setSaved(course, isNowSaved)}
    />
  );
  const linkButton = course && !course.isRetired && (
    <Button
      label={course.certificationId ? "See how to earn it" : `Open on ${course.provider}`}
      trailingIcon={ExternalLink}
      requiresNetwork
      onPress={() => openLink(course.url)}
    />
  );
  return (
    <Screen
      title={COURSE_KIND_LABELS[course?.kind ?? "course"]}
      action={saveButton}
      footer={linkButton}
    >
      <QueryView query={query}>
        {() => <CourseDetails course={course} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}

function CourseDetails({ course, navigation }) {
  const { alternatives, skills } = course;
  return (
    <>
      {course.isRetired && <Banner tone="warning" message="This is no longer offered." />}
      <HeroCard>
        <Row wrap gap={6}>
          <Pill tone="onDark" label={course.provider} />
          {course.level && <Pill tone="onDark" label={COURSE_LEVEL_LABELS[course.level]} />}
        </Row>
        <Text role="heading" aria-level={2} variant="title" color="onDark">
          {course.title}
        </Text>
      </HeroCard>
      <CoveredGaps course={course} />
      <CourseFacts
        course={course}
        onOpenProvider={() => navigation.push("Provider", { providerId: course.providerId })}
      />
      {skills.length > 0 && (
        <>
          <SectionLabel>
            {course.certificationId ? "What it proves" : "What it teaches"}
          </SectionLabel>
          <ChipGroup>
            {skills.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                onPress={() => navigation.push("SkillCourses", { skillIds: id, name })}
              />
            ))}
          </ChipGroup>
        </>
      )}
      {alternatives.length > 0 && (
        <>
          <SectionLabel>
            {course.isRetired ? "Take one of these instead" : "From other providers"}
          </SectionLabel>
          <ListCard>
            {alternatives.map((alternative) => (
              <CourseRow
                key={alternative.id}
                course={alternative}
                onPress={() => navigation.push("Course", { courseId: alternative.id })}
              />
            ))}
          </ListCard>
        </>
      )}
      <Text variant="caption" color="muted">
        From a public listing{course.asOf && ` of ${formatMonth(course.asOf)}`}. Details change, so
        check them with the provider before you sign up.
      </Text>
    </>
  );
}

function CoveredGaps({ course }) {
  const { gaps, jobTitle } = useActiveGaps();
  const coveredGaps = findCoveredGaps(course, gaps);
  if (gaps.length === 0) return null;
  return (
    <>
      <SectionLabel>Your gaps it covers</SectionLabel>
      {coveredGaps.length === 0 ? (
        <Text color="muted">None of your gaps for {jobTitle}.</Text>
      ) : (
        <ListCard>
          {coveredGaps.map((gap) => (
            <ListRow
              key={gap.id}
              title={gap.name}
              subtitle={formatGapDetails(gap)}
              trailing={<StatusPill status={gap.status} />}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
