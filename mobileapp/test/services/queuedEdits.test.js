import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Button, Text } from "../../src/components";
import {
  useQueryWithEdits,
  useQueuedEdit,
  useUnsyncedEditCount,
} from "../../src/hooks/useQueuedEdits";
import { api } from "../../src/services/api";
import { createQueryClient } from "../../src/services/queryClient";
import { restoreQueryClient } from "../../src/services/queryPersistence";
import {
  defineQueuedEdit,
  QUEUED_EDIT_KEY,
  QUEUED_EDIT_OPTIONS,
  resumeQueuedEdits,
  syncQueuedEditsInBackground,
} from "../../src/services/queuedEdits";
import { failWith, failWithNetworkError } from "../support/fakeApi";
import { TEST_USER } from "../support/fakeServices";
import { renderWithApp, setOffline } from "../support/renderWithApp";

const addUnique = (tags, tag) => [...new Set([...tags, tag])];

const tagAddition = defineQueuedEdit({
  name: "tagAddition",
  send: (tag) => api.put("/tags", { tag }),
  updates: [{ queryKey: ["tags"], apply: addUnique }],
  failureMessage: "Couldn't add that tag.",
});

function Tags() {
  const { data: tags } = useQueryWithEdits({
    queryKey: ["tags"],
    queryFn: () => api.get("/tags"),
    retry: false,
  });
  const addTag = useQueuedEdit(tagAddition);
  return (
    <>
      <Text>{tags?.join(", ")}</Text>
      <Text>{useUnsyncedEditCount()} unsynced</Text>
      <Button label="Add first" onPress={() => addTag("first")} />
      <Button label="Add second" onPress={() => addTag("second")} />
    </>
  );
}

let serverTags;

function acceptTag({ body }) {
  serverTags = [...serverTags, body.tag];
}

async function renderTags(putHandler) {
  serverTags = ["saved"];
  const app = await renderWithApp(Tags, {
    api: { "GET /tags": () => serverTags, "PUT /tags": putHandler },
  });
  app.queryClient.setMutationDefaults(QUEUED_EDIT_KEY, { ...QUEUED_EDIT_OPTIONS, retryDelay: 20 });
  await act(() => restoreQueryClient(app.queryClient));
  await screen.findByText("saved");
  return app;
}

async function addBothTags() {
  fireEvent.press(screen.getByText("Add first"));
  fireEvent.press(screen.getByText("Add second"));
  await screen.findByText(/^saved.*second$/);
}

/** Closes the app while the first edit's request is in flight, and returns its next query client. */
async function reopenDuringRequest() {
  const app = await renderTags(() => new Promise(() => {}));
  await addBothTags();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem("stepwell.queuedEdits")).toContain("second"),
  );
  screen.unmount();
  app.api.handlers["PUT /tags"] = jest.fn(acceptTag).mockImplementationOnce(failWithNetworkError);
  const queryClient = createQueryClient();
  await restoreQueryClient(queryClient);
  return queryClient;
}

afterEach(() => focusManager.setFocused(undefined));

test("offline edits show at once and are counted", async () => {
  await renderTags(acceptTag);
  await setOffline(true);
  await addBothTags();
  expect(screen.getByText("saved, first, second")).toBeOnTheScreen();
  expect(screen.getByText("2 unsynced")).toBeOnTheScreen();
});

test("edits sync once each, in order, on reconnecting", async () => {
  await renderTags(acceptTag);
  await setOffline(true);
  await addBothTags();
  await setOffline(false);
  await screen.findByText("0 unsynced");
  expect(serverTags).toEqual(["saved", "first", "second"]);
});

test("a later edit waits while an earlier one is retried", async () => {
  await renderTags(jest.fn(acceptTag).mockImplementationOnce(failWith(503, {})));
  await addBothTags();
  await screen.findByText("0 unsynced");
  expect(serverTags).toEqual(["saved", "first", "second"]);
});

test("a refetch does not overwrite queued edits", async () => {
  const app = await renderTags(() => new Promise(() => {}));
  await addBothTags();
  serverTags = ["refetched"];
  await act(() => app.queryClient.invalidateQueries());
  expect(await screen.findByText("refetched, first, second")).toBeOnTheScreen();
});

test("synced edits stay visible when the following refetch fails", async () => {
  const app = await renderTags(acceptTag);
  app.api.handlers["GET /tags"] = failWithNetworkError;
  await addBothTags();
  await screen.findByText("0 unsynced");
  expect(screen.getByText("saved, first, second")).toBeOnTheScreen();
});

test("a rejected edit is rolled back and explained, and the next one still syncs", async () => {
  const refuseTag = failWith(400, { code: "invalid_input", message: "That name is taken." });
  await renderTags(jest.fn(acceptTag).mockImplementationOnce(refuseTag));
  await addBothTags();
  expect(await screen.findByText("Couldn't add that tag. That name is taken.")).toBeOnTheScreen();
  expect(await screen.findByText("saved, second")).toBeOnTheScreen();
});

test("an edit that always gets a 500 is dropped, and the next one still syncs", async () => {
  await renderTags((request) =>
    request.body.tag === "first" ? failWith(500, {})(request) : acceptTag(request),
  );
  await addBothTags();
  expect(await screen.findByText(/Couldn't add that tag/)).toBeOnTheScreen();
  expect(await screen.findByText("saved, second")).toBeOnTheScreen();
});

test("edits outlast an outage in which every request gets a 500", async () => {
  const app = await renderTags(failWith(500, {}));
  app.api.handlers["GET /me"] = failWith(500, {});
  await addBothTags();
  await waitFor(() => expect(app.api.getRequests("PUT /tags").length).toBeGreaterThan(5));
  app.api.handlers["PUT /tags"] = acceptTag;
  await screen.findByText("0 unsynced");
  expect(serverTags).toEqual(["saved", "first", "second"]);
});

test("edits survive closing the app and a backend that is down on reopening", async () => {
  await resumeQueuedEdits(await reopenDuringRequest());
  expect(serverTags).toEqual(["saved", "first", "second"]);
});

test("the background task syncs edits while the app is not focused", async () => {
  const queryClient = await reopenDuringRequest();
  focusManager.setFocused(false);
  await syncQueuedEditsInBackground(queryClient);
  expect(serverTags).toEqual(["saved", "first", "second"]);
});

test("an edit awaiting a retry is never sent for the next account", async () => {
  const app = await renderTags(failWithNetworkError);
  await addBothTags();
  const [retryingEdit] = app.queryClient.getMutationCache().getAll();
  const retryResult = retryingEdit.continue();
  screen.unmount();

  await app.session.clearSession();
  await app.session.signIn({ token: "next-token", user: TEST_USER });
  app.api.handlers["PUT /tags"] = acceptTag;

  await expect(retryResult).rejects.toThrow("discarded");
  expect(serverTags).toEqual(["saved"]);
});
