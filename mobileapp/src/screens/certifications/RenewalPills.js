import { getRenewal } from "@stepwell/rules/certifications.js";
import { formatCount } from "@stepwell/rules/text.js";
import Bell from "lucide-react-native/icons/bell";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import { Pill, Row } from "../../components";
import { formatDate } from "../../utils/format";

export function formatDaysLeft(daysLeft) {
  return daysLeft === 0 ? "today" : `in ${formatCount(daysLeft, "day")}`;
}

function getStatusPill({ status, daysLeft }, expiresOn) {
  switch (status) {
    case "expired":
      return { tone: "danger", icon: CircleX, label: `Expired ${formatDate(expiresOn)}` };
    case "expiring":
      return { tone: "warning", icon: Clock, label: `Expires ${formatDaysLeft(daysLeft)}` };
    case "valid":
      return { tone: "success", icon: CircleCheck, label: `Valid until ${formatDate(expiresOn)}` };
    default:
      return { tone: "success", icon: CircleCheck, label: "Doesn't expire" };
  }
}

/** A certification's expiry status and, while reminders are on, the date of its reminder. */
export function RenewalPills({ certification, hasReminders }) {
  const renewal = getRenewal(certification, new Date());
  return (
    <Row wrap gap={6}>
      <Pill {...getStatusPill(renewal, certification.expiresOn)} />
      {hasReminders && renewal.reminderAt && (
        <Pill icon={Bell} label={`Reminder ${formatDate(renewal.reminderAt.toISOString())}`} />
      )}
    </Row>
  );
}
