import { LinearGradient } from "expo-linear-gradient";
import { GRADIENTS } from "../constants/theme";

const START = { x: 0, y: 0.3 };
const END = { x: 1, y: 0.7 };

export function Gradient({ colors = GRADIENTS.button, ...gradientProps }) {
  return <LinearGradient colors={colors} start={START} end={END} {...gradientProps} />;
}
