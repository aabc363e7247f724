import { useNavigation } from "@react-navigation/native";
import ExternalLink from "lucide-react-native/icons/external-link";
import { Fragment } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Banner, Divider, IconButton, SectionLabel, Text } from "../../components";
import { COLORS, SPACING } from "../../constants/theme";
import { useCoursePreferences, useRecommendedCourses } from "../../hooks/useCourses";
import { openLink } from "../../services/links";
import { CourseRow } from "./CourseRow";
import { formatPreferenceLimits } from "./courseText";

/**
 * The best few courses for one gap.
 *
 * @param props.skillIds The gap's alternatives.
 * @param props.level The user's current level.
 * @param props.name The gap's name, for the title of the full list.
 * @param props.onNavigate Called before another screen opens, so that a sheet can close.
 */
export function GapCourses({ skillIds, level, name, onNavigate }) {
  const navigation = useNavigation();
  const query = useRecommendedCourses(skillIds, level);
  const courses = query.data?.items ?? [];

  function openScreen(routeName, params) {
    onNavigate?.();
    navigation.navigate(routeName, params);
  }
  const seeAllAction = {
    label: "See all",
    onPress: () => openScreen("SkillCourses", { skillIds: skillIds.join(","), name }),
  };

  return (
    <View style={courses.length === 0 && styles.emptySection}>
      <SectionLabel action={courses.length > 0 && seeAllAction}>Ways to learn it</SectionLabel>
      {courses.length === 0 && <NoCourses query={query} />}
      {courses.map((course, index) => (
        <Fragment key={course.id}>
          {index > 0 && <Divider />}
          <CourseRow
            course={course}
            onPress={() => openScreen("Course", { courseId: course.id })}
            action={
              <IconButton
                variant="plain"
                icon={ExternalLink}
                label={`Open ${course.title} on ${course.provider}`}
                onPress={() => openLink(course.url)}
                style={styles.linkButton}
              />
            }
          />
        </Fragment>
      ))}
    </View>
  );
}

function NoCourses({ query }) {
  const { data: preferences } = useCoursePreferences();
  const limits = preferences && formatPreferenceLimits(preferences);
  if (query.data) {
    const finding = limits
      ? `No course for this fits your preferences (${limits}).`
      : "We don't list a course for this yet.";
    return (
      <Text color="muted">
        {finding} Ask to practice it at work, beside someone who does it well.
      </Text>
    );
  }
  if (query.isPaused) return <Text color="muted">Courses will load when you reconnect.</Text>;
  if (!query.error)
    return <ActivityIndicator accessibilityLabel="Loading courses" color={COLORS.primary} />;
  return (
    <Banner
      tone="warning"
      message="Courses didn't load."
      action={{ label: "Try again", onPress: query.refetch }}
    />
  );
}

const styles = StyleSheet.create({
  emptySection: { gap: SPACING.xs },
  linkButton: { marginRight: -SPACING.sm },
});
