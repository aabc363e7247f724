import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import * as coachApi from "../services/coachApi";
import { useDraft } from "./useStoredState";

const THREAD_KEY = ["coach", "thread"];
const REWRITES_KEY = ["coach", "rewrites"];

function mergePages({ pages }) {
  const [{ remaining, isAvailable }] = pages;
  return { remaining, isAvailable, messages: [...pages].reverse().flatMap((page) => page.items) };
}

function appendExchange(thread, { text, requestId }, { reply, remaining }) {
  const [newestPage, ...olderPages] = thread.pages;
  const items = [
    ...newestPage.items.filter((message) => message.requestId !== requestId),
    { requestId, role: "user", text },
    { requestId, role: "assistant", text: reply },
  ];
  return { ...thread, pages: [{ ...newestPage, items, remaining }, ...olderPages] };
}

/** Its data is `{ messages, remaining, isAvailable }`. `fetchNextPage` adds older messages. */
export function useCoachThread() {
  return useInfiniteQuery({
    queryKey: THREAD_KEY,
    queryFn: ({ pageParam }) => coachApi.fetchThreadPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  });
}

/** The message being written or sent. The draft stays on the device until its reply arrives. */
export function useCoachMessage() {
  const queryClient = useQueryClient();
  const [draft, setDraft] = useDraft("coach", "");
  const {
    mutate,
    variables: lastMessage,
    isPending,
    error,
    data,
  } = useMutation({
    mutationFn: coachApi.sendMessage,
    meta: { errorToast: false },
    onSuccess(answer, message) {
      queryClient.setQueryData(
        THREAD_KEY,
        (thread) => thread && appendExchange(thread, message, answer),
      );
      setDraft((currentDraft) => (currentDraft.trim() === message.text ? "" : currentDraft));
    },
    onError() {
      // The counter may have changed on another device.
      queryClient.invalidateQueries({ queryKey: THREAD_KEY });
    },
  });

  function sendMessage(text) {
    // A retry keeps its id, so that a reply lost on the way back is not counted twice.
    const isRetry = error && lastMessage.text === text;
    mutate(isRetry ? lastMessage : { text, requestId: randomUUID() });
  }

  return {
    draft,
    setDraft,
    sendMessage,
    retryMessage: () => mutate(lastMessage),
    pendingText: isPending ? lastMessage.text : null,
    lastReply: data?.reply,
    error,
  };
}

export function useRewrites() {
  return useQuery({ queryKey: REWRITES_KEY, queryFn: coachApi.fetchRewrites });
}

export function useCreateRewrite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: coachApi.createRewrite,
    meta: { errorToast: false, refetch: false },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: REWRITES_KEY }),
  });
}
