import { api } from "./api";
import { defineQueuedEdit } from "./queuedEdits";

export const SAVED_COURSES_KEY = ["savedCourses"];
export const COURSE_PREFERENCES_KEY = ["coursePreferences"];

// Sends an array as `skill=a&skill=b`, without axios's default brackets.
const paramsSerializer = { indexes: null };

export const searchCourses = (params) => api.get("/courses", { params, paramsSerializer });
export const fetchRecommendedCourses = (params) =>
  api.get("/courses/recommended", { params, paramsSerializer });
export const fetchCourse = (courseId) => api.get(`/courses/${encodeURIComponent(courseId)}`);
export const fetchSavedCourses = () => api.get("/courses/saved");
export const fetchCoursePreferences = () => api.get("/courses/preferences");
export const fetchProviders = () => api.get("/providers");
export const fetchProvider = (providerId) =>
  api.get(`/providers/${encodeURIComponent(providerId)}`);

export const savedCourseEdit = defineQueuedEdit({
  name: "savedCourse",
  send: ({ course, isSaved }) => api.put(`/courses/${course.id}/saved`, { isSaved }),
  updates: [
    {
      queryKey: SAVED_COURSES_KEY,
      apply({ items }, { course, isSaved }) {
        const otherCourses = items.filter(({ id }) => id !== course.id);
        return { items: isSaved ? [course, ...otherCourses] : otherCourses };
      },
    },
  ],
  failureMessage: "Couldn't change your saved courses.",
});

export const coursePreferencesEdit = defineQueuedEdit({
  name: "coursePreferences",
  send: (preferences) => api.put("/courses/preferences", preferences),
  updates: [{ queryKey: COURSE_PREFERENCES_KEY, apply: (_current, preferences) => preferences }],
  failureMessage: "Couldn't save your course preferences.",
});
