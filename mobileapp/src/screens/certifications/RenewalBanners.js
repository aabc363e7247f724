import { getRenewal, REMINDER_LEAD_DAYS } from "@stepwell/rules/certifications.js";
import BellOff from "lucide-react-native/icons/bell-off";
import Clock from "lucide-react-native/icons/clock";
import { Banner } from "../../components";
import { formatDaysLeft } from "./RenewalPills";

function describeExpiring(renewals) {
  if (renewals.length > 1) {
    return `${renewals.length} certifications expire within ${REMINDER_LEAD_DAYS} days. Renew them, then update their dates here.`;
  }
  const [{ name, daysLeft }] = renewals;
  return `${name} expires ${formatDaysLeft(daysLeft)}. Renew it, then update its dates here.`;
}

export function RenewalBanners({ certifications, isPermissionDenied, onAllowReminders }) {
  const now = new Date();
  const renewals = certifications.map((item) => ({ name: item.name, ...getRenewal(item, now) }));
  const expiringRenewals = renewals.filter((renewal) => renewal.status === "expiring");
  const needsPermission = isPermissionDenied && renewals.some((renewal) => renewal.reminderAt);

  return (
    <>
      {expiringRenewals.length > 0 && (
        <Banner tone="warning" icon={Clock} message={describeExpiring(expiringRenewals)} />
      )}
      {needsPermission && (
        <Banner
          icon={BellOff}
          message="Notifications are off, so we can't remind you before a certification expires."
          action={{ label: "Turn on", onPress: onAllowReminders }}
        />
      )}
    </>
  );
}
