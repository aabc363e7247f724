import { StackActions, useNavigation } from "@react-navigation/native";
import { findCoveredGaps } from "@stepwell/rules/courses.js";
import { Button, QueryView, ScreenList } from "../../components";
import { useActiveGaps, useCourseSaving } from "../../hooks/useCourses";
import { showUndoToast } from "../../services/toasts";
import { CourseCard } from "./CourseCard";

/** Course cards that open and save their course. Other props go to the ScreenList. */
export function CourseList({ courses, offersUndo = false, ...listProps }) {
  const navigation = useNavigation();
  const { gaps } = useActiveGaps();
  const { isSaved, setSaved } = useCourseSaving();

  function changeSaved(course, isNowSaved) {
    setSaved(course, isNowSaved);
    if (offersUndo && !isNowSaved)
      showUndoToast("Removed from saved", () => setSaved(course, true));
  }

  return (
    <ScreenList
      data={courses}
      keyExtractor={(course) => course.id}
      keyboardDismissMode="on-drag"
      renderItem={({ item: course }) => (
        <CourseCard
          course={course}
          coveredGaps={findCoveredGaps(course, gaps)}
          isSaved={isSaved(course)}
          onPress={() => navigation.dispatch(StackActions.push("Course", { courseId: course.id }))}
          onSavedChange={(isNowSaved) => changeSaved(course, isNowSaved)}
        />
      )}
      {...listProps}
    />
  );
}

/** A CourseList over a `useCourseSearch` query, which loads more as it nears the end. */
export function PagedCourseList({ query, renderHeader, ...listProps }) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }
  const footer = query.hasNextPage ? (
    <Button
      variant="plain"
      label="Show more"
      loading={query.isFetchingNextPage}
      requiresNetwork
      onPress={loadNextPage}
    />
  ) : null;

  return (
    <QueryView padded query={query}>
      {(results) => (
        <CourseList
          // Other results start at the top again.
          key={`${results.total}/${results.items[0]?.id}`}
          courses={results.items}
          ListHeaderComponent={renderHeader(results)}
          ListFooterComponent={footer}
          onEndReached={loadNextPage}
          {...listProps}
        />
      )}
    </QueryView>
  );
}
