import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { COLORS } from "../constants/theme";
import { useCreateOwnSkill, useSkillSearch } from "../hooks/useTaxonomy";
import { Button } from "./Button";
import { ListRow } from "./ListRow";
import { Pill } from "./Pill";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";
import { Sheet } from "./Sheet";

/**
 * A sheet that searches skills. A choice calls `onSelect({ id, name, category })`, then `onClose`.
 *
 * @param props.addedIds Skills that are shown as already added and can't be chosen.
 * @param props.allowOwnSkill Whether the typed text is offered as the user's own skill.
 */
export function SkillPicker({ visible, title = "Add a skill", onSelect, onClose, ...searchProps }) {
  function selectSkill(skill) {
    onSelect(skill);
    onClose();
  }

  return (
    <Sheet fullHeight visible={visible} title={title} onClose={onClose}>
      <SkillSearch onSelect={selectSkill} {...searchProps} />
    </Sheet>
  );
}

function isUnlistedName(name, results) {
  if (results?.searchText !== name) return false;
  return results.items.every((skill) => skill.name.toLowerCase() !== name.toLowerCase());
}

function SkillSearch({ addedIds = [], allowOwnSkill = true, onSelect }) {
  const [searchText, setSearchText] = useState("");
  const query = useSkillSearch(searchText);
  const createOwnSkill = useCreateOwnSkill();
  const typedName = searchText.trim();

  function renderSkill(skill) {
    const isAdded = addedIds.includes(skill.id);
    return (
      <ListRow
        key={skill.id}
        title={skill.name}
        subtitle={skill.category}
        trailing={
          isAdded ? (
            <Pill tone="success" label="Added" />
          ) : (
            <Plus size={18} color={COLORS.primary} />
          )
        }
        onPress={isAdded ? undefined : () => onSelect(skill)}
      />
    );
  }

  return (
    <>
      <SearchField autoFocus label="Search skills" value={searchText} onChange={setSearchText} />
      <SearchResults
        query={query}
        searchText={searchText}
        prompt="Type a skill or a tool, such as budgeting, wound care or Excel."
        emptyMessage="No skill in our list matches that."
        renderRow={renderSkill}
      />
      {allowOwnSkill && isUnlistedName(typedName, query.data) && (
        <Button
          compact
          requiresNetwork
          variant="tonal"
          label={`Add “${typedName}” as your own skill`}
          loading={createOwnSkill.isPending}
          onPress={() => createOwnSkill.mutate(typedName, { onSuccess: onSelect })}
        />
      )}
    </>
  );
}
