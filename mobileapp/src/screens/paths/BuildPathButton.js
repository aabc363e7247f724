import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { Button } from "../../components";
import { useAnalysisPath, useBuildPath } from "../../hooks/usePaths";
import { useOpenPath } from "./useOpenPath";
import { usePathAccess } from "./usePathAccess";

/** Builds an analysis's path, or opens the one that it has. */
export function BuildPathButton({ analysisId }) {
  const existingPath = useAnalysisPath(analysisId);
  const buildPath = useBuildPath();
  const openPath = useOpenPath();
  const { requirePremium } = usePathAccess();

  if (existingPath && !buildPath.isPending) {
    return (
      <Button
        icon={GraduationCap}
        label="Open learning path"
        onPress={() => openPath(existingPath.id)}
      />
    );
  }
  const buildAndOpen = () => buildPath.mutate(analysisId, { onSuccess: ({ id }) => openPath(id) });
  return (
    <Button
      requiresNetwork
      icon={GraduationCap}
      label="Build learning path"
      loading={buildPath.isPending}
      onPress={requirePremium(buildAndOpen)}
    />
  );
}
