import { Card, ListCard, QueryView, Screen, SectionLabel, SwitchRow, Text } from "../../components";
import {
  useCoursePreferences,
  useProviders,
  useSetCoursePreferences,
} from "../../hooks/useCourses";
import { BudgetCard } from "./BudgetCard";
import { toggleValue } from "./courseFilters";
import { ProviderChips } from "./ProviderChips";
import { ProviderTile } from "./ProviderTile";

export function CoursePreferencesScreen() {
  const query = useCoursePreferences();
  const setPreferences = useSetCoursePreferences();
  return (
    <Screen title="Course preferences" subtitle="Saved as you change them">
      <QueryView query={query}>
        {(preferences) => (
          <PreferenceFields
            preferences={preferences}
            onChange={(changes) => setPreferences({ ...preferences, ...changes })}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const omitValues = (values, omitted) => values.filter((value) => !omitted.includes(value));

function PreferenceFields({ preferences, onChange }) {
  const { preferredProviderIds, excludedProviderIds } = preferences;
  return (
    <>
      <SectionLabel>What to spend</SectionLabel>
      <BudgetCard preferences={preferences} onChange={onChange} />
      <Subscriptions
        value={preferences.subscribedProviderIds}
        onChange={(subscribedProviderIds) => onChange({ subscribedProviderIds })}
      />
      <ProviderChoice
        label="Providers I prefer"
        hint="Favored for your gaps and your path."
        value={preferredProviderIds}
        onChange={(ids) =>
          onChange({
            preferredProviderIds: ids,
            excludedProviderIds: omitValues(excludedProviderIds, ids),
          })
        }
      />
      <ProviderChoice
        label="Providers to leave out"
        hint="Hidden from search and never suggested."
        value={excludedProviderIds}
        onChange={(ids) =>
          onChange({
            excludedProviderIds: ids,
            preferredProviderIds: omitValues(preferredProviderIds, ids),
          })
        }
      />
    </>
  );
}

function ProviderChoice({ label, hint, ...chipProps }) {
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Card>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
        <ProviderChips label={label} {...chipProps} />
      </Card>
    </>
  );
}

function Subscriptions({ value, onChange }) {
  const providers = useProviders().data?.items.filter(({ pricing }) => pricing === "subscription");
  if (!providers?.length) return null;
  return (
    <>
      <SectionLabel>Subscriptions I already have</SectionLabel>
      <ListCard>
        {providers.map(({ id, name, initials, color }) => (
          <SwitchRow
            key={id}
            leading={<ProviderTile initials={initials} color={color} />}
            title={name}
            value={value.includes(id)}
            onChange={() => onChange(toggleValue(value, id))}
          />
        ))}
      </ListCard>
    </>
  );
}
