import { useController } from "react-hook-form";
import { TextField } from "./TextField";

/**
 * Connects a field to the `control` of a `useZodForm`, and shows the field's error beside it.
 *
 * @param props.as TextField, DateField, Select, or any component that takes `value`, `onChange`,
 *   `onBlur` and `error`.
 */
export function ControlledField({ control, name, as: Field = TextField, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...fieldProps}
    />
  );
}
