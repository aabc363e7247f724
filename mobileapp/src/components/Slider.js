import NativeSlider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";
import { COLORS, LAYOUT, RADIUS } from "../constants/theme";
import { Row } from "./Row";
import { Text } from "./Text";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const DIRECTION_BY_ACTION = { increment: 1, decrement: -1 };
const DIRECTION_BY_KEY = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

/**
 * A labelled slider that a finger, the arrow keys and a screen reader can all move.
 *
 * @param props.valueText The value in words, such as "10 h a week".
 * @param props.onChange Called with each value while the slider moves.
 * @param props.onChangeEnd Called with the value at which the slider is released.
 */
export function Slider({
  label,
  value,
  valueText = String(value),
  min = 0,
  max = 100,
  step = 1,
  disabled = false,
  onChange,
  onChangeEnd,
}) {
  function moveOneStep(direction) {
    const nextValue = Math.min(max, Math.max(min, value + direction * step));
    if (disabled || nextValue === value) return;
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  }

  function handleKeyDown(event) {
    const direction = DIRECTION_BY_KEY[event.nativeEvent.key];
    if (!direction) return;
    event.preventDefault();
    moveOneStep(direction);
  }

  return (
    <View>
      <Row spread wrap aria-hidden>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="bodyStrong" color="primary">
          {valueText}
        </Text>
      </Row>
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={label}
        aria-disabled={disabled}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveOneStep(DIRECTION_BY_ACTION[nativeEvent.actionName])
        }
        onKeyDown={handleKeyDown}
        style={styles.control}
      >
        <View aria-hidden>
          <NativeSlider
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            disabled={disabled}
            onValueChange={onChange}
            onSlidingComplete={onChangeEnd}
            tapToSeek
            minimumTrackTintColor={COLORS.primary}
            maximumTrackTintColor={COLORS.border}
            thumbTintColor={COLORS.primary}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { borderRadius: RADIUS.tile },
  slider: { height: LAYOUT.touchTarget },
});
