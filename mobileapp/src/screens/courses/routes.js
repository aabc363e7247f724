import { CoursePreferencesScreen } from "./CoursePreferencesScreen";
import { CourseScreen } from "./CourseScreen";
import { ProviderScreen } from "./ProviderScreen";
import { ProvidersScreen } from "./ProvidersScreen";
import { SavedCoursesScreen } from "./SavedCoursesScreen";
import { SkillCoursesScreen } from "./SkillCoursesScreen";

export const courseRoutes = [
  { name: "Course", path: "courses/:courseId", component: CourseScreen },
  { name: "CoursePreferences", path: "course-preferences", component: CoursePreferencesScreen },
  { name: "Provider", path: "providers/:providerId", component: ProviderScreen },
  { name: "Providers", path: "providers", component: ProvidersScreen },
  { name: "SavedCourses", path: "saved-courses", component: SavedCoursesScreen },
  { name: "SkillCourses", path: "skill-courses/:skillIds", component: SkillCoursesScreen },
];
