import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Button, EmptyState, ListCard, ListRow, Text } from "../../components";
import { COLORS } from "../../constants/theme";
import { Suggestions } from "../suggestions/Suggestions";
import { EntrySheet } from "./EntrySheet";
import { ENTRY_SECTIONS } from "./entrySections";

const NEW_ENTRY = {};

/** The roles, education or certifications of a `resume`. A correction is saved at once. */
export function EntryList({ resume, section }) {
  const { icon, addLabel, emptyTitle, purpose, getTitle, getDetails } = ENTRY_SECTIONS[section];
  const [openEntry, setOpenEntry] = useState(null);
  const entries = resume[section];
  const addAction = {
    variant: "tonal",
    icon: Plus,
    label: addLabel,
    onPress: () => setOpenEntry(NEW_ENTRY),
  };

  return (
    <>
      <Suggestions
        document={{ kind: "resumes", id: resume.id }}
        section={section}
        describeItem={(item) => getDetails(item.entry)}
      />
      {entries.length === 0 ? (
        <EmptyState icon={icon} title={emptyTitle} message={purpose} action={addAction} />
      ) : (
        <>
          <ListCard>
            {entries.map((entry) => (
              <ListRow
                key={entry.id}
                icon={icon}
                title={getTitle(entry)}
                subtitle={getDetails(entry)}
                trailing={<Pencil size={18} color={COLORS.muted} />}
                onPress={() => setOpenEntry(entry)}
              />
            ))}
          </ListCard>
          <Button {...addAction} />
          <Text centered variant="caption" color="muted">
            {purpose}
          </Text>
        </>
      )}
      {openEntry && (
        <EntrySheet
          resumeId={resume.id}
          section={section}
          entry={openEntry}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </>
  );
}
