import { useNavigation } from "@react-navigation/native";
import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import {
  Button,
  CardSectionList,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
} from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";
import { isBeingParsed, useIsAtResumeLimit, useResumes } from "../../hooks/useResumes";
import { formatDate } from "../../utils/format";
import { DeleteResumeDialog } from "./DeleteResumeDialog";

function describeStatus(resume) {
  if (resume.status === "failed") return { tone: "danger", subtitle: "Couldn't be read" };
  if (isBeingParsed(resume)) return { tone: "neutral", subtitle: "Reading…" };
  if (!resume.savedAt) return { tone: "warning", subtitle: "Ready for you to check" };
  return { tone: "primary", subtitle: `Added ${formatDate(resume.createdAt)}` };
}

/** The user's resumes, newest first. It scrolls itself. */
export function ResumeList() {
  const navigation = useNavigation();
  const resumesQuery = useResumes();
  const isAtLimit = useIsAtResumeLimit();
  const { openUpgradeSheet } = useUpgrade();
  const [resumeToDelete, setResumeToDelete] = useState(null);

  function addResume() {
    if (isAtLimit) openUpgradeSheet("resumes");
    else navigation.navigate("ResumeUpload");
  }

  function renderRow(resume) {
    const routeName = resume.status === "parsed" ? "ResumeReview" : "ResumeUpload";
    return (
      <ListRow
        icon={FileText}
        title={resume.fileName}
        {...describeStatus(resume)}
        onPress={() => navigation.navigate(routeName, { resumeId: resume.id })}
        action={
          <IconButton
            variant="plain"
            icon={Trash}
            label={`Delete ${resume.fileName}`}
            onPress={() => setResumeToDelete(resume)}
          />
        }
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon={FileText}
      title="No resume yet"
      message="Add a PDF, DOCX or TXT file. We read your skills and you check them."
      action={{
        label: "Upload your resume",
        icon: Upload,
        requiresNetwork: true,
        onPress: addResume,
      }}
    />
  );

  return (
    <>
      <QueryView
        padded
        query={resumesQuery}
        isEmpty={({ items }) => items.length === 0}
        empty={emptyState}
      >
        {({ items }) => (
          <CardSectionList
            sections={[{ key: "resumes", rows: items, renderRow }]}
            getRowKey={(resume) => resume.id}
            ListFooterComponent={
              <Button
                requiresNetwork
                variant="tonal"
                icon={Plus}
                label="Add a resume"
                onPress={addResume}
              />
            }
          />
        )}
      </QueryView>
      {resumeToDelete && (
        <DeleteResumeDialog resume={resumeToDelete} onClose={() => setResumeToDelete(null)} />
      )}
    </>
  );
}
