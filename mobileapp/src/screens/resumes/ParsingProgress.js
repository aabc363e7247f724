import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useRetryParsing } from "../../hooks/useResumes";
import { getErrorMessage } from "../../services/apiError";
import { UploadSteps } from "./UploadSteps";

// Long enough to see the last step ticked.
const DONE_DELAY_MS = 600;

/** Follows an uploaded resume's `query`, and opens the review once it is parsed. */
export function ParsingProgress({ query }) {
  const navigation = useNavigation();
  const retryParsing = useRetryParsing();
  const { id: resumeId, fileName, status, error } = query.data;
  const isParsed = status === "parsed";

  useEffect(() => {
    if (!isParsed) return undefined;
    const timer = setTimeout(() => navigation.replace("ResumeReview", { resumeId }), DONE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isParsed, navigation, resumeId]);

  function getFailure() {
    if (retryParsing.isPending) return null;
    if (status === "failed")
      return { message: error, onRetry: () => retryParsing.mutate(resumeId) };
    return query.error && { message: getErrorMessage(query.error), onRetry: query.refetch };
  }

  return (
    <UploadSteps fileName={fileName} step={isParsed ? "done" : "parsing"} failure={getFailure()} />
  );
}
