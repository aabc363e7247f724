import { isGap } from "@stepwell/rules/analysis.js";
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import * as coursesApi from "../services/coursesApi";
import { useAnalyses, useAnalysis } from "./useAnalyses";
import { useIsOffline } from "./useIsOffline";
import { useQueryWithEdits, useQueuedEdit } from "./useQueuedEdits";

const PAGE_SIZE = 20;

function getNextOffset(lastPage, _pages, lastOffset) {
  return lastOffset + PAGE_SIZE < lastPage.total ? lastOffset + PAGE_SIZE : undefined;
}

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** @param params The query of `GET /courses`. The data is `{ total, items }` of all loaded pages. */
export function useCourseSearch(params, { enabled = true } = {}) {
  const isOffline = useIsOffline();
  return useInfiniteQuery({
    queryKey: ["courseSearch", params],
    queryFn: ({ pageParam: offset }) =>
      coursesApi.searchCourses({ ...params, offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    select: mergePages,
    enabled,
    // Offline, the previous results would stay on screen under filters that they don't match.
    placeholderData: isOffline ? undefined : keepPreviousData,
    meta: { persist: !params.q },
  });
}

export function useRecommendedCourses(skillIds, level) {
  return useQuery({
    queryKey: ["recommendedCourses", skillIds, level],
    queryFn: () => coursesApi.fetchRecommendedCourses({ skill: skillIds, level }),
  });
}

export function useCourse(courseId) {
  return useQuery({
    queryKey: ["courses", courseId],
    queryFn: () => coursesApi.fetchCourse(courseId),
  });
}

export function useProviders() {
  return useQuery({ queryKey: ["providers"], queryFn: coursesApi.fetchProviders });
}

export function useProvider(providerId) {
  return useQuery({
    queryKey: ["providers", providerId],
    queryFn: () => coursesApi.fetchProvider(providerId),
  });
}

export function useSavedCourses() {
  return useQueryWithEdits({
    queryKey: coursesApi.SAVED_COURSES_KEY,
    queryFn: coursesApi.fetchSavedCourses,
  });
}

export function useCourseSaving() {
  const savedCourses = useSavedCourses().data?.items ?? [];
  const queueEdit = useQueuedEdit(coursesApi.savedCourseEdit);
  return {
    isSaved: (course) => savedCourses.some(({ id }) => id === course.id),
    setSaved: (course, isSaved) => queueEdit({ course, isSaved }),
  };
}

export function useCoursePreferences() {
  return useQueryWithEdits({
    queryKey: coursesApi.COURSE_PREFERENCES_KEY,
    queryFn: coursesApi.fetchCoursePreferences,
  });
}

export function useSetCoursePreferences() {
  return useQueuedEdit(coursesApi.coursePreferencesEdit);
}

/** The gaps of the active analysis; none until there is one. */
export function useActiveGaps() {
  const analysesQuery = useAnalyses();
  const analysisQuery = useAnalysis(analysesQuery.data?.activeId);
  return {
    gaps: analysisQuery.data?.items.filter(isGap) ?? [],
    jobTitle: analysisQuery.data?.title,
    isLoading: analysesQuery.isLoading || analysisQuery.isLoading,
  };
}
