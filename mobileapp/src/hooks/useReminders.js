import { useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext";
import { useDeviceState } from "./useStoredState";

/** The Settings toggle, as `[isEnabled, setIsEnabled]`. It belongs to the device. */
export function useRemindersEnabled() {
  return useDeviceState("remindersEnabled", true);
}

/**
 * `status` is `on`, `off` (by the toggle), `denied` (by the system), or `unknown` until the
 * permission is read. `allowReminders()` asks for it, or opens the system's settings once the system
 * won't ask again.
 */
export function useReminderStatus() {
  const { reminders } = useServices();
  const [isEnabled] = useRemindersEnabled();
  const { data: permission, refetch } = useQuery({
    queryKey: ["reminderPermission"],
    queryFn: () => reminders.getPermission(),
    // Read again on each return to the app, since the user may come from the system's settings.
    staleTime: 0,
    networkMode: "always",
    meta: { persist: false },
  });
  const canAsk = permission?.canAskAgain ?? false;
  const { mutate: allowReminders } = useMutation({
    mutationFn: () => (canAsk ? reminders.requestPermission() : reminders.openSettings()),
    onSuccess: () => refetch(),
    meta: { refetch: false },
  });
  return { status: getStatus(isEnabled, permission), canAsk, allowReminders };
}

function getStatus(isEnabled, permission) {
  if (!isEnabled) return "off";
  if (!permission) return "unknown";
  return permission.isGranted ? "on" : "denied";
}
