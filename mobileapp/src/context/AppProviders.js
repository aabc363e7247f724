import { QueryClientProvider } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { COLORS, PAPER_THEME } from "../constants/theme";
import { ServicesContext } from "./ServicesContext";
import { SessionContext } from "./SessionContext";
import { UpgradeProvider } from "./UpgradeContext";

export function AppProviders({ services, queryClient, session, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <SessionContext value={session}>
              <UpgradeProvider>
                <PaperProvider theme={PAPER_THEME}>{children}</PaperProvider>
              </UpgradeProvider>
            </SessionContext>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.page },
});
