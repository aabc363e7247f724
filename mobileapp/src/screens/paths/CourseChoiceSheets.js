import { useNavigation } from "@react-navigation/native";
import Bookmark from "lucide-react-native/icons/bookmark";
import SearchX from "lucide-react-native/icons/search-x";
import { View } from "react-native";
import { Button, EmptyState, QueryView, Sheet, Text } from "../../components";
import { useSavedCourses } from "../../hooks/useCourses";
import { useAddCourse, useAlternatives, useSwapCourse } from "../../hooks/usePaths";
import { showToast } from "../../services/toasts";
import { CourseRow } from "../courses/CourseRow";

export function SwapSheet({ pathId, step, onClose }) {
  const alternativesQuery = useAlternatives(pathId, step.id);
  const swapCourse = useSwapCourse();
  return (
    <Sheet title="Swap this step" onClose={onClose}>
      <Text color="muted">In place of “{step.title}”</Text>
      <QueryView
        query={alternativesQuery}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <NoCourses
            icon={SearchX}
            title="No other course fits"
            message="We found none for this skill at your level and within your preferences. You can save any course and add it instead."
          />
        }
      >
        {({ items }) => (
          <CourseChoices
            courses={items}
            verb="Choose"
            mutation={swapCourse}
            variables={{ pathId, stepId: step.id }}
            onDone={onClose}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

export function AddCourseSheet({ pathId, steps, onClose }) {
  const savedQuery = useSavedCourses();
  const addCourse = useAddCourse();
  const isBeingAdded = ({ id }) => id === addCourse.variables?.courseId;
  const canAdd = ({ id, isRetired }) => !isRetired && !steps.some((step) => step.course?.id === id);
  const courses = savedQuery.data?.items.filter((course) => canAdd(course) || isBeingAdded(course));
  return (
    <Sheet title="Add a saved course" onClose={onClose}>
      <QueryView
        query={savedQuery}
        isEmpty={() => courses.length === 0}
        empty={
          <NoCourses
            icon={Bookmark}
            title="Nothing to add yet"
            message="Tap the bookmark on any course, and it will be here."
          />
        }
      >
        {() => (
          <CourseChoices
            courses={courses}
            verb="Add"
            mutation={addCourse}
            variables={{ pathId }}
            onDone={onClose}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

/** Each course's button runs `mutation` with `variables` and that course's id. */
function CourseChoices({ courses, verb, mutation, variables, onDone }) {
  function handleSaved() {
    onDone();
    showToast("Your path is updated");
  }

  return (
    <View>
      {courses.map((course) => {
        const isSaving = mutation.isPending && mutation.variables.courseId === course.id;
        const button = (
          <Button
            compact
            requiresNetwork
            variant="tonal"
            label={verb}
            aria-label={`${verb} ${course.title}`}
            loading={isSaving}
            disabled={mutation.isPending && !isSaving}
            onPress={() =>
              mutation.mutate({ ...variables, courseId: course.id }, { onSuccess: handleSaved })
            }
          />
        );
        return <CourseRow key={course.id} course={course} action={button} />;
      })}
    </View>
  );
}

function NoCourses(stateProps) {
  const navigation = useNavigation();
  const browseCourses = () => navigation.setParams({ segment: "courses" });
  return (
    <EmptyState
      {...stateProps}
      action={{ label: "Browse courses", variant: "tonal", onPress: browseCourses }}
    />
  );
}
