import { useNavigation } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { Banner, EmptyState, SectionLabel } from "../../components";
import { useActiveGaps, useCoursePreferences, useCourseSearch } from "../../hooks/useCourses";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import {
  ALL_GAPS,
  EMPTY_FILTERS,
  hasActiveFilters,
  selectGaps,
  toSearchParams,
} from "./courseFilters";
import { CourseFilterSheet } from "./CourseFilterSheet";
import { PagedCourseList } from "./CourseList";
import { CourseSearchBar } from "./CourseSearchBar";
import { formatPreferenceLimits, formatResultCount } from "./courseText";

/** The list starts on the user's gaps, but a typed search covers everything unless they chose one. */
function resolveFilters(chosenFilters, gaps, searchText) {
  const filters = { ...EMPTY_FILTERS, gap: searchText ? null : ALL_GAPS, ...chosenFilters };
  return selectGaps(gaps, filters.gap).length > 0 ? filters : { ...filters, gap: null };
}

/** Search, filters and results. With `skillIds` it shows those skills' courses only. */
export function CourseBrowser({ skillIds }) {
  const [text, setText] = useState("");
  const [chosenFilters, setChosenFilters] = useState({});
  const [openSheet, setOpenSheet] = useState(null);
  const searchText = useDebouncedValue(text.trim());
  const activeGaps = useActiveGaps();
  const gaps = skillIds ? [] : activeGaps.gaps;
  const filters = resolveFilters(chosenFilters, gaps, searchText);
  const query = useCourseSearch(
    { ...toSearchParams(filters, gaps), ...(skillIds && { skill: skillIds }), q: searchText },
    { enabled: !activeGaps.isLoading },
  );
  const changeFilters = (changes) => setChosenFilters({ ...chosenFilters, ...changes });
  const filterProps = { filters, gaps, onChange: changeFilters };

  return (
    <>
      <CourseSearchBar
        {...filterProps}
        text={text}
        onTextChange={setText}
        onOpenFilters={() => setOpenSheet("filters")}
        onOpenProviders={() => setOpenSheet("providers")}
      />
      <PagedCourseList
        query={query}
        renderHeader={(results) => <ResultsHeader results={results} />}
        ListEmptyComponent={
          <NoResults
            hasFilters={hasActiveFilters(filters)}
            onClear={() => changeFilters(EMPTY_FILTERS)}
          />
        }
      />
      {openSheet && (
        <CourseFilterSheet
          {...filterProps}
          isProvidersOnly={openSheet === "providers"}
          results={query.data}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

function ResultsHeader({ results }) {
  const navigation = useNavigation();
  const { data: preferences } = useCoursePreferences();
  const limits = preferences && formatPreferenceLimits(preferences);
  const count = formatResultCount(results);
  return (
    <>
      {Boolean(limits) && (
        <Banner
          icon={Wallet}
          message={`Your preferences: ${limits}`}
          action={{ label: "Change", onPress: () => navigation.navigate("CoursePreferences") }}
        />
      )}
      <SectionLabel
        action={{ label: "All providers", onPress: () => navigation.navigate("Providers") }}
      >
        {results.correctedQuery ? `${count} for ${results.correctedQuery}` : count}
      </SectionLabel>
    </>
  );
}

function NoResults({ hasFilters, onClear }) {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No courses match"
      message={
        hasFilters
          ? "Try fewer filters to see more of the catalog."
          : "Try a broader skill, or another word for it."
      }
      action={hasFilters && { label: "Clear filters", variant: "tonal", onPress: onClear }}
    />
  );
}
