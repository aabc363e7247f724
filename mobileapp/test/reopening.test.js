import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createQueryClient } from "../src/services/queryClient";
import { restoreQueryClient } from "../src/services/queryPersistence";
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
