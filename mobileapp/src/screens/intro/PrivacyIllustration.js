import { Circle, G, Path, Rect } from "react-native-svg";
import { COLORS } from "../../constants/theme";
import { DrawnPath, FadingGroup, Halo, Label } from "./illustrationParts";

const SHIELD = "M0 -54l44 16v34c0 30-20 48-44 58c-24-10-44-28-44-58v-34z";
const TEXT_LINES = ["M22 84h112", "M22 106h90", "M22 128h101", "M22 150h68", "M22 172h79"];

/** A resume whose lines turn into dots as a lock closes over it. */
export function PrivacyIllustration() {
  return (
    <>
      <Halo cx={218} cy={160} during={[0.45, 1]} />
      <Resume />
      <G transform="translate(218 160)">
        <FadingGroup during={[0.3, 0.5]}>
          <Path
            d={SHIELD}
            fill={COLORS.accent}
            stroke={COLORS.accent}
            strokeWidth={8}
            strokeLinejoin="round"
          />
          <Rect x={-20} y={-8} width={40} height={32} rx={8} fill={COLORS.text} />
          <Path d="M0 4v8" stroke={COLORS.accent} strokeWidth={5} strokeLinecap="round" />
        </FadingGroup>
        <DrawnPath
          d="M-11 -7v-9a11 11 0 0 1 22 0v9"
          length={54}
          stroke={COLORS.text}
          strokeWidth={5.5}
          during={[0.45, 0.8]}
        />
      </G>
      <Tag x={42} text="Encrypted" during={[0.7, 0.9]} />
      <Tag x={164} text="Never sold" during={[0.8, 1]} />
    </>
  );
}

function Resume() {
  return (
    <G transform="translate(56 26) rotate(-5)">
      <Rect
        width={156}
        height={196}
        rx={18}
        fill={COLORS.onDarkTint}
        transform="translate(32 -8) rotate(11)"
      />
      <Rect width={156} height={196} rx={18} fill={COLORS.card} />
      <Circle cx={38} cy={40} r={20} fill={COLORS.primaryTint} />
      <Circle cx={38} cy={34} r={6} fill={COLORS.primary} />
      <Path d="M27 52a11 10 0 0 1 22 0z" fill={COLORS.primary} />
      <G strokeWidth={7} strokeLinecap="round">
        <Path d="M72 32h56" stroke={COLORS.text} />
        <Path d="M72 49h36" stroke={COLORS.primarySoft} />
        {TEXT_LINES.map((line, index) => (
          <G key={line}>
            <Path d={line} stroke={COLORS.border} />
            <FadingGroup during={[0.1 + index * 0.09, 0.3 + index * 0.09]}>
              <Path d={line} stroke={COLORS.card} strokeWidth={9} />
              <Path d={line} stroke={COLORS.primary} strokeDasharray={[0.1, 11]} />
            </FadingGroup>
          </G>
        ))}
      </G>
    </G>
  );
}

function Tag({ x, text, during }) {
  return (
    <FadingGroup during={during}>
      <Rect x={x} y={238} width={114} height={32} rx={16} fill={COLORS.onDarkTint} />
      <Label x={x + 57} y={259} textAnchor="middle" fill={COLORS.onDark}>
        {text}
      </Label>
    </FadingGroup>
  );
}
