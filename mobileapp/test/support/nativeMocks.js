import "@testing-library/react-native/dont-cleanup-after-each";
import { cleanupAsync, configure } from "@testing-library/react-native";
import { Platform } from "react-native";
import "react-native-gesture-handler/jestSetup";

// On a cold cache, modules are transformed as a test first uses them.
configure({ asyncUtilTimeout: 60_000 });

// The library's own cleanup yields to timers first, which then update components outside `act`.
afterEach(() => cleanupAsync());

// Toasts and dialogs then finish animating at once, not on a timer outside `act`.
jest.spyOn(Platform, "isDisableAnimations", "get").mockReturnValue(true);

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  __esModule: true,
  useReducedMotion: jest.fn(() => false),
}));

jest.mock("@gorhom/bottom-sheet", () => {
  const publishedMock = require("@gorhom/bottom-sheet/mock");
  class ClosableSheet extends publishedMock.default {
    close() {
      this.props.onClose();
    }
  }
  return { ...publishedMock, __esModule: true, default: ClosableSheet };
});

// FlashList's published jestSetup.js refers to an export that this version no longer has.
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// jest-expo poses as Expo Go, where expo-notifications logs a warning as it loads.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

// jest-expo has no mocks of these Android modules, which expo-notifications requires as it loads.
globalThis.expo.modules = {
  ...globalThis.expo.modules,
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
};

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `stepwell://${path.replace(/^\//, "")}`,
}));
