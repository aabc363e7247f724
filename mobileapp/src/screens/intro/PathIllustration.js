import { Circle, G, Path, Rect } from "react-native-svg";
import { COLORS, TONES } from "../../constants/theme";
import { DrawnPath, FadingGroup, GrowingCircle, Halo, Label } from "./illustrationParts";

// Three steps, as in the mark. The line starts outside the widest frame.
const ROUTE = "M-60 240H92q16 0 16-16v-38q0-16 16-16h72q16 0 16-16v-38q0-16 16-16h30";
const ROUTE_LENGTH = 440;
const CARD = { y: -78, height: 52, rx: 14 };
const MARKER_RADIUS = 14;

const MILESTONES = [
  { title: "Course", x: 52, y: 240, width: 80, color: COLORS.accent, start: 0.08 },
  { title: "Project", x: 156, y: 170, width: 80, color: COLORS.accent, start: 0.26 },
  { title: "Certificate", x: 258, y: 100, width: 100, color: TONES.partial.bar, start: 0.6 },
];

/** A line that climbs from a course, through a project, to a certificate. */
export function PathIllustration() {
  return (
    <>
      <Halo cx={258} cy={100} during={[0.5, 1]} />
      <Path d={ROUTE} fill="none" stroke={COLORS.onDarkTint} strokeWidth={6} />
      <DrawnPath
        d={ROUTE}
        length={ROUTE_LENGTH}
        stroke={COLORS.accent}
        strokeWidth={6}
        during={[0, 0.9]}
      />
      {MILESTONES.map((milestone) => (
        <Milestone key={milestone.title} {...milestone} />
      ))}
      <FadingGroup during={[0.8, 1]}>
        <Rect x={176} y={224} width={128} height={32} rx={16} fill={COLORS.onDarkTint} />
        <Label x={240} y={245} textAnchor="middle" fill={COLORS.onDark}>
          At your pace
        </Label>
      </FadingGroup>
    </>
  );
}

function Milestone({ title, x, y, width, color, start }) {
  const entrance = [start, start + 0.2];
  const completion = [start + 0.12, start + 0.4];
  const barLength = width - 30;
  const progressBar = {
    d: `M${-barLength / 2} -40h${barLength}`,
    strokeWidth: 6,
    strokeLinecap: "round",
  };
  return (
    <G transform={`translate(${x} ${y})`}>
      <FadingGroup during={entrance}>
        <Rect {...CARD} x={-width / 2} width={width} fill={COLORS.card} />
        <Path d="M-8 -27l8 8l8-8z" fill={COLORS.card} />
        <Label y={-54} textAnchor="middle">
          {title}
        </Label>
        <Path {...progressBar} stroke={COLORS.track} />
        <DrawnPath {...progressBar} length={barLength} stroke={color} during={completion} />
      </FadingGroup>
      <Circle r={6} fill={COLORS.primarySoft} />
      <GrowingCircle radius={MARKER_RADIUS} fill={color} during={entrance} />
      <DrawnPath
        d="M-6 0l4 4.5l8-9"
        length={19}
        stroke={COLORS.text}
        strokeWidth={3}
        during={completion}
      />
    </G>
  );
}
