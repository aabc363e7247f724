import { onlineManager, useQuery } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { QueryView, Text } from "../../src/components";
import { api } from "../../src/services/api";
import { failWith, failWithNetworkError } from "../support/fakeApi";
import { renderWithApp, setOffline } from "../support/renderWithApp";

const NOTES = { items: ["First note"] };

function Notes() {
  const query = useQuery({ queryKey: ["notes"], queryFn: () => api.get("/notes"), retry: false });
  return (
    <>
      <Text>{query.status}</Text>
      <QueryView
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={<Text>No notes</Text>}
      >
        {({ items }) => <Text>{items[0]}</Text>}
      </QueryView>
    </>
  );
}

const renderNotes = (handler) => renderWithApp(Notes, { api: { "GET /notes": handler } });

test("shows a skeleton while loading", async () => {
  await renderNotes(() => new Promise(() => {}));
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("shows the empty state", async () => {
  await renderNotes({ items: [] });
  expect(await screen.findByText("No notes")).toBeOnTheScreen();
});

test("offers a retry after a failure", async () => {
  const app = await renderNotes(failWithNetworkError);
  await screen.findByText(/Couldn't reach Stepwell/);
  app.api.handlers["GET /notes"] = NOTES;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByText("First note")).toBeOnTheScreen();
});

test("never shows a proxy's error page", async () => {
  await renderNotes(failWith(502, "<h1>Bad Gateway</h1>"));
  expect(await screen.findByText("Something went wrong. Please try again.")).toBeOnTheScreen();
});

test("keeps showing cached data when a refetch fails", async () => {
  const app = await renderNotes(NOTES);
  await screen.findByText("First note");
  app.api.handlers["GET /notes"] = failWithNetworkError;
  await act(() => app.queryClient.invalidateQueries());
  await screen.findByText("error");
  expect(screen.getByText("First note")).toBeOnTheScreen();
});

test("shows the offline state until the device reconnects", async () => {
  onlineManager.setOnline(false);
  await renderNotes(NOTES);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await setOffline(false);
  expect(await screen.findByText("First note")).toBeOnTheScreen();
});

test("shows a locked state for a 402 that leads to the upgrade sheet", async () => {
  await renderNotes(failWith(402, { code: "plan_limit", message: "Locked", feature: "trends" }));
  fireEvent.press(await screen.findByRole("button", { name: "See Premium" }));
  expect(await screen.findByText(/Hiring trends and salaries/)).toBeOnTheScreen();
});
