import { Screen } from "../../components";
import { CourseBrowser } from "./CourseBrowser";

/** The route's `skillIds` are separated by commas. */
export function SkillCoursesScreen({ route }) {
  const { skillIds, name } = route.params;
  return (
    <Screen title={name ?? "Courses"} subtitle="Ways to learn it" scroll={false}>
      <CourseBrowser skillIds={skillIds.split(",")} />
    </Screen>
  );
}
