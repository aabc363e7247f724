import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { COLORS } from "../constants/theme";
import { useSession } from "../context/SessionContext";
import { useIsTourDone } from "../hooks/useTourDone";
import { createLinking } from "./linking";
import { FIRST_RUN_ROUTES, SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from "./routes";
import { saveNavigationState } from "./savedState";
import { wrapInErrorBoundary } from "./ScreenErrorBoundary";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

const TABS_ROUTE = { name: "Tabs", component: TabNavigator };
const DOCUMENT_TITLE = { formatter: () => "Stepwell" };
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary, background: COLORS.page },
};

export function RootNavigator({ initialState, onReady }) {
  const { isSignedIn } = useSession();
  const signedOutRoutes = useIsTourDone() ? SIGNED_OUT_ROUTES : FIRST_RUN_ROUTES;
  const routes = isSignedIn ? [TABS_ROUTE, ...SIGNED_IN_ROUTES] : signedOutRoutes;

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={createLinking(routes[0].name)}
      documentTitle={DOCUMENT_TITLE}
      initialState={initialState}
      onStateChange={isSignedIn ? saveNavigationState : undefined}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={wrapInErrorBoundary}>
        {/* The key closes a screen that is in both lists when the session starts or ends. */}
        <Stack.Group navigationKey={isSignedIn ? "signedIn" : "signedOut"}>
          {routes.map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
