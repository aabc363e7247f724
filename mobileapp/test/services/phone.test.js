import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import * as BackgroundTask from "expo-background-task";
import { Directory } from "expo-file-system";
import * as TaskManager from "expo-task-manager";
import { openBrowserAsync } from "expo-web-browser";
import { openLink } from "../../src/services/links";
import { phoneServices } from "../../src/services/phone";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-file-system", () => ({ Paths: { cache: "cache" }, Directory: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async () => "stored-token",
  setItemAsync: async () => {},
}));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

describe("tokenStore", () => {
  test("reads the token that this installation stored", async () => {
    await phoneServices.tokenStore.write("stored-token");
    expect(await phoneServices.tokenStore.read()).toBe("stored-token");
  });

  test("ignores a token that the keychain kept from an earlier installation", async () => {
    await AsyncStorage.clear();
    expect(await phoneServices.tokenStore.read()).toBeNull();
  });
});

test("deletePickedFiles deletes the file picker's directory", () => {
  const directory = { exists: true, delete: jest.fn() };
  Directory.mockReturnValueOnce(directory);
  phoneServices.deletePickedFiles();
  expect(Directory).toHaveBeenCalledWith("cache", "DocumentPicker");
  expect(directory.delete).toHaveBeenCalledTimes(1);
});

describe("backgroundSync", () => {
  test("registers a task that runs the sync", async () => {
    const syncEdits = jest.fn();
    await phoneServices.backgroundSync.register(syncEdits);
    const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
    await runTask();
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
    expect(syncEdits).toHaveBeenCalledTimes(1);
  });

  test("registers nothing where the system restricts background work", async () => {
    BackgroundTask.getStatusAsync.mockResolvedValueOnce(
      BackgroundTask.BackgroundTaskStatus.Restricted,
    );
    await phoneServices.backgroundSync.register(jest.fn());
    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
  });
});

describe("connectivity", () => {
  test("turns off NetInfo's reachability requests", () => {
    phoneServices.connectivity.subscribe(jest.fn());
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])("reports isConnected %s as online %s", (isConnected, expected) => {
    const onChange = jest.fn();
    phoneServices.connectivity.subscribe(onChange);
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    listener({ isConnected });
    expect(onChange).toHaveBeenLastCalledWith(expected);
  });
});

describe("openLink", () => {
  test("opens a web address in the in-app browser", async () => {
    await openLink("https://example.com/course");
    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/course", expect.anything());
  });

  test.each(["javascript:void(0)", "file:///notes.txt", "tel:5550100", undefined])(
    "refuses %s",
    async (url) => {
      await openLink(url);
      expect(openBrowserAsync).not.toHaveBeenCalled();
    },
  );
});
