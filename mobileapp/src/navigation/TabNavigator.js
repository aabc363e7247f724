import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useStartAnalysis } from "../hooks/useStartAnalysis";
import { useTourDoneSync } from "../hooks/useTourDone";
import { useBadgeNotices } from "../screens/achievements/useBadgeNotices";
import { useRenewalReminders } from "../screens/certifications/useRenewalReminders";
import { CoachScreen } from "../screens/coach/CoachScreen";
import { GapsScreen } from "../screens/gaps/GapsScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { LearnScreen } from "../screens/learn/LearnScreen";
import { wrapInErrorBoundary } from "./ScreenErrorBoundary";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const startAnalysis = useStartAnalysis();
  // The tabs stay mounted under every other screen for as long as the user is signed in.
  useBadgeNotices();
  useRenewalReminders();
  useTourDoneSync();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={wrapInErrorBoundary}
      tabBar={({ state, navigation }) => (
        <TabBar
          activeTab={state.routes[state.index].name}
          onSelectTab={(name) => navigation.navigate(name, undefined, { merge: true })}
          onAdd={startAnalysis}
        />
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Gaps" component={GapsScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
    </Tab.Navigator>
  );
}
