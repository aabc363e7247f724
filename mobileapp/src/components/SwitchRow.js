import { Switch } from "react-native-paper";
import { ListRow } from "./ListRow";

/** A ListRow with a switch. `onChange` is called with the new boolean. */
export function SwitchRow({ title, value, onChange, disabled = false, ...rowProps }) {
  return (
    <ListRow
      title={title}
      // The row widens the touch target; keyboards and screen readers use the switch itself.
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={disabled ? undefined : () => onChange(!value)}
      action={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
        />
      }
      {...rowProps}
    />
  );
}
