import { useNavigation } from "@react-navigation/native";
import FileX from "lucide-react-native/icons/file-x";
import { useState } from "react";
import { ListRow } from "../../components";
import { useResumes } from "../../hooks/useResumes";
import { DeleteResumeDialog } from "../resumes/DeleteResumeDialog";

/** Asks at once about an only resume, and otherwise opens the list to choose from. */
export function DeleteResumeRow() {
  const navigation = useNavigation();
  const resumes = useResumes().data?.items;
  const [resumeToDelete, setResumeToDelete] = useState(null);
  const onlyResume = resumes?.length === 1 ? resumes[0] : null;

  if (resumes?.length === 0 && !resumeToDelete) {
    return (
      <ListRow icon={FileX} tone="neutral" title="Delete resume" subtitle="No resume is stored" />
    );
  }
  return (
    <>
      <ListRow
        icon={FileX}
        tone="danger"
        title="Delete resume"
        subtitle={onlyResume?.fileName ?? "Choose which one"}
        onPress={() =>
          onlyResume ? setResumeToDelete(onlyResume) : navigation.navigate("Resumes")
        }
      />
      {resumeToDelete && (
        <DeleteResumeDialog resume={resumeToDelete} onClose={() => setResumeToDelete(null)} />
      )}
    </>
  );
}
