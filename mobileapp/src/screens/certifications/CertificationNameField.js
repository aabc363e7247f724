import { useState } from "react";
import { ListCard, ListRow, TextField } from "../../components";
import { useCertificationSearch } from "../../hooks/useTaxonomy";

/** A text field that suggests known certifications. A choice calls `onSelectKnown` with it. */
export function CertificationNameField({ onChange, onSelectKnown, ...fieldProps }) {
  // Only typing searches: a prefilled or chosen name needs no suggestions.
  const [typedText, setTypedText] = useState("");
  const { data } = useCertificationSearch(typedText);
  const suggestions = typedText.trim() && data ? data.items : [];

  function changeText(text) {
    setTypedText(text);
    onChange(text);
  }

  function selectSuggestion(suggestion) {
    setTypedText("");
    onSelectKnown(suggestion);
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
              subtitle={suggestion.issuer}
              trailing={null}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
