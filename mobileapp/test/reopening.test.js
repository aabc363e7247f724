import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { readSavedNavigationState, saveNavigationState } from "../src/navigation/savedState";
import { createQueryClient } from "../src/services/queryClient";
import { flushQueryClient, restoreQueryClient } from "../src/services/queryPersistence";
import { launchApp } from "./support/renderWithApp";

test("the app reopens on its last screen before any request answers", async () => {
  await launchApp();
  fireEvent.press(await screen.findByRole("tab", { name: "Coach" }));
  await screen.findByRole("tab", { name: "Coach", selected: true });
  screen.unmount();

  await launchApp({ api: { "GET /me": () => new Promise(() => {}) } });

  expect(await screen.findByRole("tab", { name: "Coach", selected: true })).toBeOnTheScreen();
});

test("a query whose refetch failed is still restored from the device", async () => {
  const queryClient = createQueryClient();
  await restoreQueryClient(queryClient);
  queryClient.setQueryData(["notes"], ["Cached"]);
  await queryClient.prefetchQuery({
    queryKey: ["notes"],
    queryFn: () => Promise.reject({ code: "refetch_failed" }),
    staleTime: 0,
  });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem("stepwell.queries")).toContain("refetch_failed"),
  );

  const reopenedClient = createQueryClient();
  await restoreQueryClient(reopenedClient);

  expect(reopenedClient.getQueryData(["notes"])).toEqual(["Cached"]);
});

test("the last tab is restored, not the one that a button opened earlier", async () => {
  const tabsState = { index: 0, routes: [{ name: "Coach" }] };
  saveNavigationState({
    routes: [{ name: "Tabs", params: { screen: "Learn" }, state: tabsState }],
  });

  await launchApp();

  expect(await screen.findByRole("tab", { name: "Coach" })).toBeSelected();
});

test.each([
  ["Expo Go's project URL keeps", "exp://192.0.2.1:8081", true],
  ["a link to a screen replaces", "stepwell://settings", false],
])("%s the last screen", async (_description, initialUrl, isRestored) => {
  Linking.getInitialURL.mockResolvedValueOnce(initialUrl);
  saveNavigationState({ routes: [{ name: "Tabs" }] });

  expect(Boolean(await readSavedNavigationState())).toBe(isRestored);
});

test("the app starts when a store on the device can't be read", async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("Row too big"));

  await launchApp();

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

describe("a cache of several megabytes", () => {
  const NOTE_COUNT = 40;

  beforeEach(async () => {
    const queryClient = createQueryClient();
    for (let index = 0; index < NOTE_COUNT; index += 1) {
      const updatedAt = Date.now() - index * 60_000;
      queryClient.setQueryData(["notes", index], "€".repeat(50_000), { updatedAt });
    }
    await flushQueryClient(queryClient);
  });

  test("is stored within Android's 2 MB limit on a row", async () => {
    const record = await AsyncStorage.getItem("stepwell.queries");

    expect(new TextEncoder().encode(record).length).toBeLessThan(2_000_000);
  });

  test("keeps its newest queries", async () => {
    const reopenedClient = createQueryClient();
    await restoreQueryClient(reopenedClient);

    expect(reopenedClient.getQueryData(["notes", 0])).toBeDefined();
  });
});
