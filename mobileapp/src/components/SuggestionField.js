import { useState } from "react";
import { useTaxonomySearch } from "../hooks/useTaxonomy";
import { ListCard } from "./Card";
import { ListRow } from "./ListRow";
import { TextField } from "./TextField";

/**
 * A text field that suggests known names and accepts any other.
 *
 * @param props.kind `roles` or `certifications`.
 * @param props.onSelectKnown Called with a chosen suggestion, after `onChange` with its name.
 */
export function SuggestionField({ kind, onChange, onSelectKnown, ...fieldProps }) {
  // Only typing searches: a prefilled or chosen name needs no suggestions.
  const [typedText, setTypedText] = useState("");
  const { data } = useTaxonomySearch(kind, typedText);
  const suggestions = typedText.trim() && data ? data.items : [];

  function changeText(text) {
    setTypedText(text);
    onChange(text);
  }

  function selectSuggestion(suggestion) {
    setTypedText("");
    onChange(suggestion.name);
    onSelectKnown?.(suggestion);
  }

  return (
    <>
      <TextField autoCapitalize="words" autoCorrect={false} onChange={changeText} {...fieldProps} />
      {suggestions.length > 0 && (
        <ListCard role="group" aria-label="Suggestions">
          {suggestions.map((suggestion) => (
            <ListRow
              key={suggestion.name}
              title={suggestion.name}
              subtitle={kind === "roles" ? suggestion.field : suggestion.issuer}
              trailing={null}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
