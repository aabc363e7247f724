import Bookmark from "lucide-react-native/icons/bookmark";
import { EmptyState, QueryView, Screen } from "../../components";
import { useSavedCourses } from "../../hooks/useCourses";
import { CourseList } from "./CourseList";

export function SavedCoursesScreen({ navigation }) {
  const query = useSavedCourses();
  const openCatalog = () =>
    navigation.popTo("Tabs", { screen: "Learn", params: { segment: "courses" } });
  const empty = (
    <EmptyState
      icon={Bookmark}
      title="Nothing saved yet"
      message="Tap the bookmark on a course to keep it here for later, or to add it to your path."
      action={{ label: "Browse courses", onPress: openCatalog }}
    />
  );
  return (
    <Screen title="Saved courses" scroll={false}>
      <QueryView padded query={query} isEmpty={({ items }) => items.length === 0} empty={empty}>
        {({ items }) => <CourseList courses={items} offersUndo />}
      </QueryView>
    </Screen>
  );
}
