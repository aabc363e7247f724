import { formatCount } from "@stepwell/rules/text.js";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import {
  CardSectionList,
  EmptyState,
  IconButton,
  LevelBadge,
  ListRow,
  QueryView,
  Row,
  SearchField,
  SkillPicker,
} from "../../components";
import { CLAIM_SOURCES } from "../../constants/claimSources";
import { LAYOUT, SPACING } from "../../constants/theme";
import { useInventory } from "../../hooks/useInventory";
import { useStartAnalysis } from "../../hooks/useStartAnalysis";
import { useSkillSearch } from "../../hooks/useTaxonomy";
import { formatDate } from "../../utils/format";
import { InventorySheet } from "./InventorySheet";
import { SetLevelSheet } from "./SetLevelSheet";

/** Matches names and categories on the device, and aliases and typos once the server answers. */
function useMatchingEntries(entries, searchText) {
  const foundSkills = useSkillSearch(searchText).data?.items ?? [];
  const lowerCaseText = searchText.trim().toLowerCase();
  return entries.filter(
    ({ skillId, name, category }) =>
      `${name} ${category}`.toLowerCase().includes(lowerCaseText) ||
      foundSkills.some((skill) => skill.id === skillId),
  );
}

/** The user's skills, strongest first. It scrolls itself. */
export function InventoryList() {
  const inventoryQuery = useInventory();
  const startAnalysis = useStartAnalysis();
  const listRef = useRef(null);
  const [searchText, setSearchText] = useState("");
  const [openSkillId, setOpenSkillId] = useState(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [pickedSkill, setPickedSkill] = useState(null);
  const entries = inventoryQuery.data?.items ?? [];
  const matchingEntries = useMatchingEntries(entries, searchText);
  const openEntry = entries.find((entry) => entry.skillId === openSkillId);
  const openPicker = () => setIsPickerVisible(true);

  function changeSearchText(text) {
    setSearchText(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const section = {
    key: "skills",
    title: `${formatCount(matchingEntries.length, "skill")}, strongest first`,
    rows: matchingEntries,
    renderRow: (entry) => (
      <ListRow
        title={entry.name}
        subtitle={`${CLAIM_SOURCES[entry.source].label} · ${formatDate(entry.updatedAt)}`}
        trailing={<LevelBadge level={entry.level} />}
        onPress={() => setOpenSkillId(entry.skillId)}
      />
    ),
  };

  const emptyState =
    entries.length === 0 ? (
      <EmptyState
        icon={ListChecks}
        title="No skills yet"
        message="Your skills appear here once you save a resume. You can also add them one by one."
        action={{ label: "Start with your resume", onPress: startAnalysis }}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No match"
        message="None of your skills matches that."
        action={{ label: "Add a skill", variant: "tonal", icon: Plus, onPress: openPicker }}
      />
    );

  return (
    <QueryView padded query={inventoryQuery}>
      {() => (
        <>
          <Row style={styles.toolbar}>
            <SearchField
              label="Search your skills"
              value={searchText}
              onChange={changeSearchText}
              style={styles.search}
            />
            <IconButton variant="primary" icon={Plus} label="Add a skill" onPress={openPicker} />
          </Row>
          <CardSectionList
            ref={listRef}
            sections={[section]}
            getRowKey={(entry) => entry.skillId}
            ListEmptyComponent={emptyState}
          />
          <SkillPicker
            visible={isPickerVisible}
            addedIds={entries.map((entry) => entry.skillId)}
            onSelect={({ id, name }) => setPickedSkill({ skillId: id, name })}
            onClose={() => setIsPickerVisible(false)}
          />
          {pickedSkill && (
            <SetLevelSheet skill={pickedSkill} onClose={() => setPickedSkill(null)} />
          )}
          {openEntry && <InventorySheet entry={openEntry} onClose={() => setOpenSkillId(null)} />}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: LAYOUT.gutter, paddingVertical: SPACING.xxs },
  search: { flex: 1 },
});
