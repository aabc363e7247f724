import { useNavigation } from "@react-navigation/native";
import { getRenewal } from "@stepwell/rules/certifications.js";
import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext";
import { useCertifications } from "../../hooks/useCertifications";
import { useReminderStatus } from "../../hooks/useReminders";
import { deviceStore } from "../../services/localStores";
import { showErrorToast } from "../../services/toasts";
import { formatDate } from "../../utils/format";

const HAS_ASKED_KEY = "hasAskedForReminders";

function buildReminders(certifications) {
  const now = new Date();
  return certifications.flatMap((certification) => {
    const { id, name, expiresOn } = certification;
    const { reminderAt } = getRenewal(certification, now);
    if (!reminderAt) return [];
    const body = `${name} expires on ${formatDate(expiresOn)}.`;
    return { id, title: "Time to renew", body, date: reminderAt };
  });
}

/**
 * Keeps the device's reminders equal to the signed-in user's certifications, unsynced edits
 * included, and opens the certification of a pressed reminder.
 */
export function useRenewalReminders() {
  const navigation = useNavigation();
  const { reminders } = useServices();
  const certifications = useCertifications().data?.items;
  const { status, canAsk, allowReminders } = useReminderStatus();

  useEffect(() => {
    if (!certifications || status === "unknown") return;
    reminders
      .replaceAll(status === "on" ? buildReminders(certifications) : [])
      .catch(() => showErrorToast("Couldn't set your renewal reminders. Reopen the app to retry."));
  }, [certifications, status, reminders]);

  // The system's prompt opens unasked only once: when there is first something to remind of.
  useEffect(() => {
    if (status !== "denied" || !canAsk || deviceStore.get(HAS_ASKED_KEY)) return;
    if (buildReminders(certifications ?? []).length === 0) return;
    deviceStore.set(HAS_ASKED_KEY, true);
    allowReminders();
  }, [certifications, status, canAsk, allowReminders]);

  useEffect(
    () =>
      reminders.subscribeToPresses((certificationId) =>
        navigation.navigate("Certification", { certificationId }),
      ),
    [reminders, navigation],
  );
}
