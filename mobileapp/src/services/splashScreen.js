export {
  hideAsync as hideSplashScreen,
  preventAutoHideAsync as keepSplashScreenVisible,
} from "expo-splash-screen";
