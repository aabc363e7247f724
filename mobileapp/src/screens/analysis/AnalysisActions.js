import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ExternalLink from "lucide-react-native/icons/external-link";
import House from "lucide-react-native/icons/house";
import ListChecks from "lucide-react-native/icons/list-checks";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { View } from "react-native";
import { ConfirmDialog, IconButton, ListRow, Sheet } from "../../components";
import { useServices } from "../../context/ServicesContext";
import { useActivateAnalysis, useAnalyses, useDeleteAnalysis } from "../../hooks/useAnalyses";
import { useAnalysisPath } from "../../hooks/usePaths";
import { openLink } from "../../services/links";
import { showToast } from "../../services/toasts";
import { RenameJobSheet } from "../targetJob/RenameJobSheet";
import { formatShareSummary } from "./analysisText";

/** The title bar's menu. */
export function AnalysisActions({ analysis, onEditJob }) {
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOverlay("menu")} />
      {overlay === "menu" && (
        <ActionMenu
          analysis={analysis}
          onEditJob={onEditJob}
          onRename={() => setOverlay("rename")}
          onDelete={() => setOverlay("delete")}
          onClose={closeOverlay}
        />
      )}
      {overlay === "rename" && (
        <RenameJobSheet
          jobId={analysis.targetJobId}
          title={analysis.title}
          onClose={closeOverlay}
        />
      )}
      {overlay === "delete" && <DeleteAnalysisDialog analysis={analysis} onClose={closeOverlay} />}
    </>
  );
}

function ActionMenu({ analysis, onEditJob, onRename, onDelete, onClose }) {
  const { shareText } = useServices();
  const activateAnalysis = useActivateAnalysis();
  const isActive = useAnalyses().data?.activeId === analysis.id;

  function closeAndRun(action) {
    onClose();
    action();
  }

  function showOnHome() {
    activateAnalysis.mutate(analysis.id, {
      onSuccess: () => closeAndRun(() => showToast("This is now your target on Home")),
    });
  }

  return (
    <Sheet title="This analysis" onClose={onClose}>
      <View>
        {analysis.items.length > 0 && (
          <ListRow
            icon={Share}
            title="Share a summary"
            onPress={() => closeAndRun(() => shareText(formatShareSummary(analysis)))}
          />
        )}
        <ListRow
          icon={ListChecks}
          title="Edit what the job asks for"
          onPress={() => closeAndRun(onEditJob)}
        />
        <ListRow icon={Pencil} title="Rename" onPress={onRename} />
        {!isActive && (
          <ListRow
            requiresNetwork
            icon={House}
            title="Make it my target on Home"
            onPress={showOnHome}
          />
        )}
        {analysis.sourceUrl && (
          <ListRow
            icon={ExternalLink}
            title="Open the posting"
            onPress={() => closeAndRun(() => openLink(analysis.sourceUrl))}
          />
        )}
        <ListRow icon={Trash} tone="danger" title="Delete" onPress={onDelete} />
      </View>
    </Sheet>
  );
}

function DeleteAnalysisDialog({ analysis, onClose }) {
  const navigation = useNavigation();
  const deleteAnalysis = useDeleteAnalysis();
  const hasPath = Boolean(useAnalysisPath(analysis.id));
  return (
    <ConfirmDialog
      title="Delete this analysis?"
      message={`“${analysis.title}” and its history will be deleted. Your skills ${hasPath ? "and your learning path " : ""}stay as they are.`}
      confirmLabel="Delete"
      destructive
      requiresNetwork
      loading={deleteAnalysis.isPending}
      onConfirm={() => deleteAnalysis.mutate(analysis.id, { onSuccess: () => navigation.goBack() })}
      onCancel={onClose}
    />
  );
}
