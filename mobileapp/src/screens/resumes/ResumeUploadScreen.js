import { FILE_TOO_LARGE_MESSAGE, MAX_RESUME_BYTES } from "@stepwell/rules/limits.js";
import { PLAN_LIMIT_MESSAGES } from "@stepwell/rules/plans.js";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import { Banner, Button, QueryView, Screen } from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";
import {
  useDeleteResume,
  useIsAtResumeLimit,
  useResume,
  useUploadResume,
} from "../../hooks/useResumes";
import { getErrorMessage, isTransientError } from "../../services/apiError";
import { pickResumeFile } from "../../services/resumePicker";
import { showErrorToast } from "../../services/toasts";
import { ParsingProgress } from "./ParsingProgress";
import { UploadIntro } from "./UploadIntro";
import { UploadSteps } from "./UploadSteps";

const PICKER_ERROR_MESSAGE = "We couldn't open that file. Save it to your phone and try again.";

/** `route.params.resumeId` is set once a file has arrived, so that reopening resumes there. */
export function ResumeUploadScreen({ navigation, route }) {
  const resumeId = route.params?.resumeId;
  const [file, setFile] = useState(null);
  const [sentShare, setSentShare] = useState(0);
  const resumeQuery = useResume(resumeId);
  const upload = useUploadResume(setSentShare);
  const deleteResume = useDeleteResume();
  const isAtLimit = useIsAtResumeLimit();
  const { openUpgradeSheet } = useUpgrade();
  const hasFailedParsing = resumeQuery.data?.status === "failed";
  const canChooseFile = resumeId ? hasFailedParsing : !upload.isPending;

  function uploadFile(pickedFile) {
    setSentShare(0);
    upload.mutate(pickedFile, { onSuccess: ({ id }) => navigation.setParams({ resumeId: id }) });
  }

  async function chooseFile() {
    const pickedFile = await pickResumeFile().catch(() => showErrorToast(PICKER_ERROR_MESSAGE));
    if (!pickedFile) return;

    if (hasFailedParsing) deleteResume.mutate(resumeId);
    navigation.setParams({ resumeId: undefined });
    setFile(pickedFile);
    if (!isTooLarge(pickedFile)) uploadFile(pickedFile);
  }

  function renderBody() {
    if (resumeId) {
      return (
        <QueryView query={resumeQuery}>{() => <ParsingProgress query={resumeQuery} />}</QueryView>
      );
    }
    if (file) {
      const failure = getUploadFailure(file, upload.error, () => uploadFile(file));
      return (
        <UploadSteps fileName={file.name} step="upload" sentShare={sentShare} failure={failure} />
      );
    }
    return (
      <>
        {isAtLimit && <Banner message={PLAN_LIMIT_MESSAGES.resumes} />}
        <UploadIntro />
      </>
    );
  }

  const chooseButton = (
    <Button
      requiresNetwork
      icon={Upload}
      label={file || resumeId ? "Choose another file" : "Choose a file"}
      onPress={isAtLimit && !hasFailedParsing ? () => openUpgradeSheet("resumes") : chooseFile}
    />
  );
  return (
    <Screen
      title="Add your resume"
      subtitle="PDF, DOCX or TXT, up to 5 MB"
      footer={canChooseFile && chooseButton}
    >
      {renderBody()}
    </Screen>
  );
}

function isTooLarge(file) {
  return file.size > MAX_RESUME_BYTES;
}

function getUploadFailure(file, error, onRetry) {
  if (isTooLarge(file)) return { message: FILE_TOO_LARGE_MESSAGE };
  if (!error) return null;
  const isRetryable = isTransientError(error) || error.status === 402;
  return { message: getErrorMessage(error), onRetry: isRetryable ? onRetry : undefined };
}
