import Bookmark from "lucide-react-native/icons/bookmark";
import { IconButton } from "../../components";
import { COLORS } from "../../constants/theme";
import { playSelectionHaptic } from "../../services/haptics";

export function SaveCourseButton({ title, isSaved, onChange, ...buttonProps }) {
  function toggleSaved() {
    playSelectionHaptic();
    onChange(!isSaved);
  }
  return (
    <IconButton
      icon={Bookmark}
      role="checkbox"
      aria-checked={isSaved}
      label={`Save ${title}`}
      onPress={toggleSaved}
      {...(isSaved && { color: COLORS.primary, fill: COLORS.primary })}
      {...buttonProps}
    />
  );
}
