import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onBack` for Android's back button while the screen is focused. Null keeps the default. */
export function useAndroidBack(onBack) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused || !onBack) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
