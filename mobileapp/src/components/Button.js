import WifiOff from "lucide-react-native/icons/wifi-off";
import { ActivityIndicator, Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { COLORS, LAYOUT, RADIUS, SHADOWS, SPACING, TONES } from "../constants/theme";
import { useIsOffline } from "../hooks/useIsOffline";
import { playPressHaptic } from "../services/haptics";
import { Gradient } from "./Gradient";
import { Row } from "./Row";
import { Text } from "./Text";

const PRESSED_SCALE = 0.97;
const PRESS_SPRING = { duration: 150 };

const VARIANTS = {
  gradient: { color: COLORS.onDark, backgroundColor: COLORS.primary, boxShadow: SHADOWS.button },
  tonal: { color: COLORS.primary, backgroundColor: COLORS.primaryTint },
  light: { color: COLORS.primary, backgroundColor: COLORS.card },
  outlined: {
    color: COLORS.text,
    backgroundColor: COLORS.card,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  plain: { color: COLORS.primary },
  danger: { color: COLORS.danger, backgroundColor: TONES.danger.tint },
};

function getAppearance(variant, isDisabled) {
  if (!isDisabled) return VARIANTS[variant];
  return { color: COLORS.muted, backgroundColor: variant === "plain" ? undefined : COLORS.border };
}

/**
 * @param props.variant `gradient`, `tonal`, `outlined`, `plain`, `danger`, or `light` on a HeroCard.
 * @param props.loading Shows a spinner and ignores presses, so that nothing is sent twice.
 * @param props.requiresNetwork Disables the button and labels it "Offline" while offline.
 */
export function Button({
  label,
  onPress,
  variant = "gradient",
  icon: Icon,
  trailingIcon: TrailingIcon,
  compact = false,
  loading = false,
  disabled = false,
  requiresNetwork = false,
  style,
  ...pressableProps
}) {
  const isOffline = useIsOffline() && requiresNetwork;
  const isDisabled = disabled || isOffline;
  const showsIcons = !loading && !isOffline;
  const { color, ...surfaceStyle } = getAppearance(variant, isDisabled);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    playPressHaptic();
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      aria-busy={loading}
      disabled={isDisabled || loading}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={({ pressed }) => [styles.rounded, pressed && styles.pressed, style]}
      {...pressableProps}
    >
      <Animated.View
        style={[
          styles.surface,
          styles.rounded,
          compact && styles.compact,
          surfaceStyle,
          scaleStyle,
        ]}
      >
        {variant === "gradient" && !isDisabled && (
          <Gradient style={[StyleSheet.absoluteFill, styles.rounded]} />
        )}
        <Row style={styles.content}>
          {loading && <ActivityIndicator aria-hidden color={color} />}
          {showsIcons && Icon && <Icon size={18} color={color} />}
          <Text
            centered
            variant={compact ? "bodyStrong" : "heading"}
            color={color}
            style={styles.label}
          >
            {label}
          </Text>
          {showsIcons && TrailingIcon && <TrailingIcon size={18} color={color} />}
        </Row>
        {isOffline && (
          <Row gap={SPACING.xxs} style={styles.content}>
            <WifiOff size={12} color={color} />
            <Text variant="small" color={color}>
              Offline
            </Text>
          </Row>
        )}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS.button },
  pressed: { opacity: 0.88 },
  surface: { flexGrow: 1, minHeight: 52, justifyContent: "center", paddingVertical: SPACING.xxs },
  compact: { minHeight: LAYOUT.touchTarget },
  content: { justifyContent: "center", paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
