import { Platform } from "react-native";
import { configureFonts, MD3LightTheme } from "react-native-paper";

export const COLORS = {
  page: "#F1F4FD",
  card: "#FFFFFF",
  border: "#D9DFF2",
  divider: "#E8ECF8",
  track: "#E4E9F7",
  text: "#101A3D",
  muted: "#56607F",
  primary: "#2747C7",
  primaryTint: "#E3E9FD",
  primarySoft: "#B9C6F2",
  success: "#0F7B55",
  warning: "#9A5B00",
  danger: "#BE2F45",
  highlight: "#FFE9A8",
  backdrop: "#101A3D",
  accent: "#4ADEA8",
  onDark: "#FFFFFF",
  onDarkMuted: "#C5CFF5",
  onDarkTint: "rgba(255, 255, 255, 0.16)",
};

export const GRADIENTS = {
  hero: ["#101A3D", "#1F3596"],
  button: ["#2F55E0", "#1F3596"],
};

/** A badge's header, by its category. */
export const BADGE_GRADIENTS = {
  planning: ["#3D6BFF", "#1F3596"],
  learning: ["#1FB57F", "#0B6B5A"],
  proof: ["#8657F0", "#452A9E"],
  streak: ["#F0683C", "#BE2F45"],
  xp: ["#E39A12", "#B85C00"],
  locked: ["#EAEEF9", "#D3DAEF"],
};

const SUCCESS_TONE = { text: COLORS.success, tint: "#DDF5EA", bar: "#1FB57F" };
const WARNING_TONE = { text: COLORS.warning, tint: "#FDF0D5", bar: "#F2A922" };
const DANGER_TONE = { text: COLORS.danger, tint: "#FDE6E9", bar: "#E5566B" };

/** The values of a component's `tone` prop. Each gap status is also a tone. */
export const TONES = {
  primary: { text: COLORS.primary, tint: COLORS.primaryTint, bar: COLORS.primary },
  neutral: { text: COLORS.muted, tint: COLORS.divider, bar: COLORS.muted },
  onDark: { text: COLORS.onDark, tint: COLORS.onDarkTint, bar: COLORS.accent },
  success: SUCCESS_TONE,
  warning: WARNING_TONE,
  danger: DANGER_TONE,
  have: SUCCESS_TONE,
  partial: WARNING_TONE,
  missing: DANGER_TONE,
};

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };

export const RADIUS = { sheet: 28, hero: 24, card: 20, button: 16, tile: 12, pill: 999 };

export const LAYOUT = { gutter: SPACING.lg, maxWidth: 520, touchTarget: 44, tabBarOverhang: 20 };

/** A column that fills a phone and is centred in a wide window. */
export const CENTERED_COLUMN = { width: "100%", maxWidth: LAYOUT.maxWidth, alignSelf: "center" };

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: "0 2px 8px rgba(16, 26, 61, 0.07)",
  hero: "0 6px 14px rgba(16, 26, 61, 0.22)",
  button: "0 6px 14px rgba(39, 71, 199, 0.28)",
  tabBar: "0 -4px 16px rgba(16, 26, 61, 0.08)",
};

export const FONT_FAMILY = Platform.select({
  ios: "System",
  android: "sans-serif",
  default: "Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif",
});

function createTextStyle(fontSize, lineHeight, fontWeight, letterSpacing = 0) {
  return { fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight, letterSpacing };
}

export const TYPOGRAPHY = {
  display: createTextStyle(28, 33, "800", -0.7),
  title: createTextStyle(20, 25, "800", -0.4),
  heading: createTextStyle(16, 21, "800", -0.2),
  bodyLarge: createTextStyle(16, 23, "400"),
  body: createTextStyle(15, 21, "400"),
  bodyStrong: createTextStyle(15, 20, "700"),
  caption: createTextStyle(13, 18, "400"),
  captionStrong: createTextStyle(13, 18, "600"),
  small: createTextStyle(12, 16, "700"),
  overline: { ...createTextStyle(12, 16, "700", 0.5), textTransform: "uppercase" },
};

export const PAPER_THEME = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: COLORS.primary,
    primaryContainer: COLORS.primaryTint,
    background: COLORS.card,
    surface: COLORS.card,
    onSurface: COLORS.text,
    onSurfaceVariant: COLORS.muted,
    outline: COLORS.border,
    error: COLORS.danger,
    backdrop: "rgba(16, 26, 61, 0.6)",
  },
};
