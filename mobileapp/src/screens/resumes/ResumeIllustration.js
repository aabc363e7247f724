import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { COLORS, TONES } from "../../constants/theme";

const TEXT_LINES = [
  { top: 44, width: 68 },
  { top: 57, width: 56 },
  { top: 70, width: 68 },
  { top: 83, width: 44 },
  { top: 96, width: 68 },
];
const FOUND_SKILLS = [
  { lineTop: 44, left: 48, barTop: 16, barWidth: 62, color: COLORS.accent },
  { lineTop: 70, left: 20, barTop: 52, barWidth: 48, color: COLORS.accent },
  { lineTop: 96, left: 40, barTop: 88, barWidth: 28, color: TONES.warning.bar },
];

/** A page whose highlighted words lead to skill bars. Drawn for a HeroCard. */
export function ResumeIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={232} height={120}>
        <Rect width={96} height={120} rx={12} fill={COLORS.card} />
        <Circle cx={23} cy={23} r={9} fill={COLORS.primary} />
        <Rect x={38} y={19} width={40} height={8} rx={4} fill={COLORS.text} />
        {TEXT_LINES.map(({ top, width }) => (
          <Rect key={top} x={14} y={top} width={width} height={6} rx={3} fill={COLORS.border} />
        ))}
        {FOUND_SKILLS.map(({ lineTop, left, barTop, barWidth, color }) => (
          <G key={lineTop}>
            <Rect x={left} y={lineTop - 1} width={28} height={8} rx={4} fill={color} />
            <Path
              d={`M100 ${lineTop + 3} C120 ${lineTop + 3} 116 ${barTop + 12} 134 ${barTop + 12}`}
              fill="none"
              stroke={COLORS.onDarkMuted}
              strokeWidth={2}
              strokeDasharray="0.5 5"
              strokeLinecap="round"
            />
            <Rect x={138} y={barTop} width={94} height={24} rx={12} fill={COLORS.onDarkTint} />
            <Rect x={148} y={barTop + 8} width={barWidth} height={8} rx={4} fill={color} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", paddingVertical: 8 },
});
