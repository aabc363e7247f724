import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import Close from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CENTERED_COLUMN, COLORS, LAYOUT, RADIUS, SPACING } from "../constants/theme";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Row } from "./Row";
import { Text } from "./Text";

const FULL_HEIGHT = ["100%"];
const ANIMATION = { duration: 250 };
const BACKDROP_OPACITY = 0.6;
// A drag must be clearly vertical to move the sheet, so that sliders and chip rows still work.
const DRAG_THRESHOLD = [-10, 10];

/**
 * A bottom sheet as tall as its content, which scrolls when it overflows. Its children are mounted
 * only while it is `visible`.
 *
 * @param props.accessory An element beside the title, such as a StatusPill.
 * @param props.footer Buttons that stay in view under the scrolling content.
 * @param props.fullHeight For content whose height keeps changing, such as search results.
 */
export function Sheet({ visible = true, ...sheetProps }) {
  return visible ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({ title, accessory, footer, fullHeight = false, onClose, children }) {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = Math.max(insets.bottom, SPACING.lg);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, BACKDROP_OPACITY], "clamp"),
  }));
  const closeSheet = () => sheetRef.current.close();

  return (
    <Overlay label={title} onRequestClose={closeSheet}>
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={closeSheet}
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
      />
      <View style={[styles.column, { marginTop: insets.top + SPACING.xl }]}>
        <BottomSheet
          ref={sheetRef}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION}
          snapPoints={fullHeight ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!fullHeight}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          activeOffsetY={DRAG_THRESHOLD}
          failOffsetX={DRAG_THRESHOLD}
          onClose={onClose}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
        >
          <View style={styles.body}>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[styles.content, { paddingBottom: footer ? footerHeight : bottomInset }]}
              >
                <Row>
                  <Text role="heading" aria-level={2} variant="title" style={styles.title}>
                    {title}
                  </Text>
                  {accessory}
                  <IconButton
                    variant="plain"
                    icon={Close}
                    label="Close"
                    onPress={closeSheet}
                    style={styles.close}
                  />
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
            {footer && (
              <View
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                style={[styles.footer, { paddingBottom: bottomInset }]}
              >
                {footer}
              </View>
            )}
          </View>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.backdrop },
  column: { ...CENTERED_COLUMN, flex: 1, pointerEvents: "box-none" },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: COLORS.card,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.primarySoft,
  },
  body: { flex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: LAYOUT.gutter },
  title: { flex: 1 },
  close: { marginRight: -SPACING.sm },
  footer: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingHorizontal: LAYOUT.gutter,
    backgroundColor: COLORS.card,
  },
});
