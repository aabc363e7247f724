import { Circle, G, Path, Rect } from "react-native-svg";
import { COLORS, TONES } from "../../constants/theme";
import {
  DrawnPath,
  FadingGroup,
  GrowingCircle,
  Halo,
  Label,
  SlidingRect,
} from "./illustrationParts";

// The bars run past the bottom of the tallest frame.
const BAR = { width: 72, height: 300, rx: 13 };
const HIDDEN_Y = 340;
const LABEL_Y = 260;

const SKILLS = [
  { name: "Excel", x: 10, neededY: 222, levelY: 222, color: COLORS.accent, during: [0, 0.35] },
  { name: "Hiring", x: 86, neededY: 176, levelY: 176, color: COLORS.accent, during: [0.08, 0.43] },
  {
    name: "Budgets",
    x: 162,
    neededY: 130,
    levelY: 196,
    color: TONES.partial.bar,
    during: [0.16, 0.5],
  },
  { name: "Projects", x: 238, neededY: 84, levelY: null, color: TONES.missing.bar },
];

const TRAIL_POINTS = [
  [135, 133],
  [143, 117],
  [153, 102],
  [165, 88],
  [179, 76],
  [195, 67],
  [212, 60],
  [230, 56],
  [248, 55],
];

/** Four skills as steps, from those the user has up to the job's flag. */
export function GapIllustration() {
  return (
    <>
      <Halo cx={268} cy={36} during={[0.5, 1]} />
      {SKILLS.map((skill) => (
        <SkillBar key={skill.name} {...skill} />
      ))}

      <GrowingCircle cx={122} cy={157} radius={13} fill={COLORS.onDark} during={[0.35, 0.5]} />
      <GrowingCircle cx={122} cy={157} radius={6} fill={COLORS.primary} during={[0.4, 0.55]} />
      <FadingGroup during={[0.42, 0.6]}>
        <Rect x={10} y={108} width={114} height={30} rx={15} fill={COLORS.onDark} />
        <Label x={67} y={128} textAnchor="middle">
          You are here
        </Label>
      </FadingGroup>

      {TRAIL_POINTS.map(([cx, cy], index) => (
        <FadingGroup key={cx} during={[0.5 + index * 0.03, 0.58 + index * 0.03]}>
          <Circle cx={cx} cy={cy} r={2.2} fill={COLORS.onDark} />
        </FadingGroup>
      ))}
      <FadingGroup during={[0.86, 1]}>
        <Path d="M268 18l38 15l-38 15z" fill={COLORS.accent} />
      </FadingGroup>
      <DrawnPath
        d="M268 83V17"
        length={66}
        stroke={COLORS.onDark}
        strokeWidth={4}
        during={[0.72, 0.9]}
      />
    </>
  );
}

function SkillBar({ name, x, neededY, levelY, color, during }) {
  const hasLevel = levelY !== null;
  return (
    <G>
      <Rect
        {...BAR}
        x={x + 1}
        y={neededY}
        width={BAR.width - 2}
        fill={COLORS.onDark}
        fillOpacity={0.07}
        stroke={levelY === neededY ? "none" : color}
        strokeWidth={1.5}
        strokeDasharray={[6, 5]}
      />
      {hasLevel && (
        <SlidingRect {...BAR} x={x} fromY={HIDDEN_Y} y={levelY} fill={color} during={during} />
      )}
      <Label
        x={x + BAR.width / 2}
        y={LABEL_Y}
        textAnchor="middle"
        fill={hasLevel ? COLORS.text : COLORS.onDark}
      >
        {name}
      </Label>
    </G>
  );
}
