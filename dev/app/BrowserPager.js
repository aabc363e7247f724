import { Children, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Animated, Easing, StyleSheet, View } from "react-native";

const DIRECTION_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };
// The fraction of a page's width that a drag must cover to turn the page.
const PAGE_TURN_THRESHOLD = 0.15;
const TIMING = { duration: 280, easing: Easing.out(Easing.cubic), useNativeDriver: false };

/** The part of react-native-pager-view's interface that the app uses, for drags and arrow keys. */
export function BrowserPager({
  ref,
  initialPage,
  onPageScroll,
  onPageSelected,
  style,
  testID,
  children,
}) {
  const viewportRef = useRef(null);
  const dragStartXRef = useRef(0);
  const [page, setPage] = useState(initialPage);
  const [scrollPosition] = useState(() => new Animated.Value(initialPage));
  const clampPosition = (position) => Math.min(Math.max(position, 0), Children.count(children) - 1);

  function selectPage(index, duration = TIMING.duration) {
    const position = clampPosition(index);
    setPage(position);
    onPageSelected({ nativeEvent: { position } });
    Animated.timing(scrollPosition, { ...TIMING, duration, toValue: position }).start();
  }

  function startDrag({ nativeEvent }) {
    dragStartXRef.current = nativeEvent.pageX;
  }

  function getDragOffset({ nativeEvent }) {
    return (dragStartXRef.current - nativeEvent.pageX) / viewportRef.current.clientWidth;
  }

  function endDrag(event) {
    const offset = getDragOffset(event);
    selectPage(Math.abs(offset) < PAGE_TURN_THRESHOLD ? page : page + Math.sign(offset));
  }

  useImperativeHandle(ref, () => ({
    setPage: (index) => selectPage(index),
    setPageWithoutAnimation: (index) => selectPage(index, 0),
  }));

  useEffect(() => {
    const listenerId = scrollPosition.addListener(({ value }) =>
      onPageScroll({ nativeEvent: { position: Math.floor(value), offset: value % 1 } }),
    );
    return () => scrollPosition.removeListener(listenerId);
  }, [scrollPosition, onPageScroll]);

  useEffect(() => {
    function handleKeyDown({ key }) {
      // The pager stays mounted while another screen covers it.
      const isVisible = viewportRef.current.clientWidth > 0;
      if (isVisible && key in DIRECTION_BY_KEY) selectPage(page + DIRECTION_BY_KEY[key]);
    }
    window.addEventListener("keydown", handleKeyDown);
    return () => window.removeEventListener("keydown", handleKeyDown);
  });

  const translateX = scrollPosition.interpolate({
    inputRange: [0, 1],
    outputRange: ["0%", "-100%"],
  });
  return (
    <View
      ref={viewportRef}
      testID={testID}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={(event) =>
        scrollPosition.setValue(clampPosition(page + getDragOffset(event)))
      }
      onResponderRelease={endDrag}
      onResponderTerminate={() => selectPage(page)}
      style={[styles.viewport, style]}
    >
      <Animated.View style={[styles.track, { transform: [{ translateX }] }]}>
        {Children.map(children, (child) => (
          <View style={styles.page}>{child}</View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "clip", userSelect: "none", cursor: "grab" },
  track: { flex: 1, flexDirection: "row" },
  page: { width: "100%" },
});
