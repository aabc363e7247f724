import { Chip, ChipGroup, QueryView } from "../../components";
import { useProviders } from "../../hooks/useCourses";
import { toggleValue } from "./courseFilters";

/** A choice of any number of course platforms. `value` and `onChange` deal in their ids. */
export function ProviderChips({ label, value, onChange }) {
  const providersQuery = useProviders();
  return (
    <QueryView query={providersQuery}>
      {({ items }) => (
        <ChipGroup role="group" aria-label={label}>
          {items
            .filter(({ type }) => type === "platform")
            .map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={value.includes(id)}
                onPress={() => onChange(toggleValue(value, id))}
              />
            ))}
        </ChipGroup>
      )}
    </QueryView>
  );
}
