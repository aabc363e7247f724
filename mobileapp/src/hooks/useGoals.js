import { findCurrentGoal } from "@stepwell/rules/goals.js";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import * as goalsApi from "../services/goalsApi";
import { formatIsoDate } from "../utils/format";

const GOALS_KEY = ["goals"];

export function useGoals() {
  return useQuery({ queryKey: GOALS_KEY, queryFn: goalsApi.fetchGoals });
}

export function useCurrentGoal() {
  return findCurrentGoal(useGoals().data?.items ?? [], formatIsoDate(new Date()));
}

/** A mutation that resolves to a goal, which is put in the cached list ahead of the refetch. */
function useGoalMutation(options) {
  const queryClient = useQueryClient();
  function cacheGoal(goal) {
    queryClient.setQueryData(GOALS_KEY, ({ items } = { items: [] }) => ({
      items: [...items.filter(({ id }) => id !== goal.id), goal],
    }));
  }
  return useMutation({ ...options, onSuccess: cacheGoal });
}

/** Creates a goal or, given an `id`, changes the other fields given. */
export function useSaveGoal() {
  return useGoalMutation({ mutationFn: goalsApi.saveGoal });
}

export function usePredictTrajectories() {
  return useGoalMutation({ mutationFn: goalsApi.predictTrajectories, meta: { errorToast: false } });
}

export function useDeleteGoal() {
  return useMutation({ mutationFn: goalsApi.deleteGoal });
}
