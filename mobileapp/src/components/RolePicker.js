import { useState } from "react";
import { useRoleSearch } from "../hooks/useTaxonomy";
import { ListRow } from "./ListRow";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";
import { Sheet } from "./Sheet";

/** A sheet that searches roles. A choice calls `onSelect({ id, name, field })`, then `onClose`. */
export function RolePicker({ visible, title = "Pick a role", onSelect, onClose }) {
  function selectRole(role) {
    onSelect(role);
    onClose();
  }

  return (
    <Sheet fullHeight visible={visible} title={title} onClose={onClose}>
      <RoleSearch onSelect={selectRole} />
    </Sheet>
  );
}

function RoleSearch({ onSelect }) {
  const [searchText, setSearchText] = useState("");
  const query = useRoleSearch(searchText);
  return (
    <>
      <SearchField autoFocus label="Search roles" value={searchText} onChange={setSearchText} />
      <SearchResults
        query={query}
        searchText={searchText}
        prompt="Type a job title, such as nurse, accountant or data analyst."
        emptyMessage="No role matches that. Try a shorter or more common title."
        renderRow={(role) => (
          <ListRow
            key={role.id}
            title={role.name}
            subtitle={role.field}
            onPress={() => onSelect(role)}
          />
        )}
      />
    </>
  );
}
