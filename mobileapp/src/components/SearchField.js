import Search from "lucide-react-native/icons/search";
import Close from "lucide-react-native/icons/x";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

const MAX_SEARCH_LENGTH = 80;

/** `label` is what a screen reader says, and the default placeholder. */
export function SearchField({ label, value, onChange, ...fieldProps }) {
  const clearButton = (
    <IconButton variant="plain" icon={Close} label="Clear" onPress={() => onChange("")} />
  );
  return (
    <TextField
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChange={onChange}
      trailing={value ? clearButton : null}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...fieldProps}
    />
  );
}
