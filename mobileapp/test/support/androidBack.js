import { act } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

/** `test` under the Android preset; it registers nothing under the iOS one. */
export const testOnAndroid = Platform.OS === "android" ? test : () => {};

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress", {}));
}
