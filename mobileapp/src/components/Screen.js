import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useContext } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CENTERED_COLUMN, COLORS, LAYOUT, SPACING } from "../constants/theme";
import { OfflineNotice } from "./OfflineNotice";
import { TitleBar } from "./TitleBar";

/** `goBack` for a stack screen that has another under it; otherwise undefined. */
function useBackAction() {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === "stack" && state.routes[0].key !== route.key;
  return isPushed ? navigation.goBack : undefined;
}

/**
 * The frame of every screen: safe areas, title bar, scrolling body and keyboard avoidance.
 *
 * @param props.onBack Replaces the default back action; null hides the back button.
 * @param props.action An element at the end of the title bar.
 * @param props.header Stays in view under the title bar, such as SegmentedTabs.
 * @param props.footer Stays in view at the bottom, such as the screen's main button.
 * @param props.scroll False when the child scrolls itself: a ScreenList or a ScreenScrollView.
 */
export function Screen({
  title,
  subtitle,
  onBack,
  action,
  header,
  footer,
  scroll = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const goBack = useBackAction();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const footerPadding = isAboveTabBar
    ? LAYOUT.tabBarOverhang + SPACING.xs
    : Math.max(insets.bottom, SPACING.lg);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[styles.column, { paddingTop: Math.max(insets.top, SPACING.sm) }]}>
        <View style={styles.header}>
          <OfflineNotice />
          <TitleBar
            title={title}
            subtitle={subtitle}
            onBack={onBack === undefined ? goBack : onBack}
            action={action}
          />
          {header}
        </View>
        <View style={styles.body}>
          {scroll ? <ScreenScrollView>{children}</ScreenScrollView> : children}
        </View>
        {footer && <View style={[styles.footer, { paddingBottom: footerPadding }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

function useContentPadding() {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: SPACING.xxs,
    paddingHorizontal: LAYOUT.gutter,
    paddingBottom: Math.max(insets.bottom, LAYOUT.tabBarOverhang) + SPACING.md,
  };
}

/** A screen's scrolling body, with the page's gutters and a gap between its children. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, useContentPadding(), contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/** A FlashList with the page's gutters, for the body of a `<Screen scroll={false}>`. */
export function ScreenList(flashListProps) {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponentStyle={styles.listFooter}
      maintainVisibleContentPosition={{ disabled: true }}
      {...flashListProps}
    />
  );
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  column: { ...CENTERED_COLUMN, flex: 1 },
  header: { gap: SPACING.xs, paddingHorizontal: LAYOUT.gutter, paddingVertical: SPACING.xs },
  body: { flex: 1 },
  footer: { gap: SPACING.xs, paddingHorizontal: LAYOUT.gutter, paddingTop: SPACING.xs },
  scrollContent: { flexGrow: 1, gap: SPACING.sm },
  listHeader: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  listFooter: { gap: SPACING.sm, paddingTop: SPACING.sm },
  separator: { height: SPACING.sm },
});
