import { formatCoursePrice, isFreeForUser } from "@stepwell/rules/coursePrices.js";
import { formatMonth } from "@stepwell/rules/months.js";
import { formatCount } from "@stepwell/rules/text.js";
import Clock from "lucide-react-native/icons/clock";
import Star from "lucide-react-native/icons/star";
import Wallet from "lucide-react-native/icons/wallet";
import { ListCard, ListRow } from "../../components";
import { ProviderTile } from "./ProviderTile";

const PRICE_NOTES = {
  free: "Nothing to pay",
  "audit-free": "A certificate costs extra",
  "one-time": "Paid once",
  subscription: "Until you finish",
  unknown: "Check the price on the provider's page",
};

function formatPriceNote({ pricing, cost, costAsOf, isIncluded, provider }) {
  if (isIncluded) return `Check that your ${provider} plan covers it`;
  return cost && costAsOf
    ? `${PRICE_NOTES[pricing]} · as of ${formatMonth(costAsOf)}`
    : PRICE_NOTES[pricing];
}

function formatHoursNote({ kind, isHoursEstimated }) {
  if (!isHoursEstimated) return "As listed by the provider";
  return kind === "certification"
    ? "Our estimate, with time to prepare"
    : "Our estimate; no hours are listed";
}

export function CourseFacts({ course, onOpenProvider }) {
  const hours = formatCount(course.hours, "hour");
  return (
    <ListCard>
      <ListRow
        icon={Wallet}
        tone={isFreeForUser(course) ? "success" : "primary"}
        title={formatCoursePrice(course)}
        subtitle={formatPriceNote(course)}
      />
      <ListRow
        icon={Clock}
        title={course.isHoursEstimated ? `About ${hours}` : hours}
        subtitle={formatHoursNote(course)}
      />
      {course.rating > 0 && course.reviewCount > 0 && (
        <ListRow
          icon={Star}
          tone="warning"
          title={`${course.rating.toFixed(1)} out of 5`}
          subtitle={`${formatCount(course.reviewCount, "rating")} on ${course.provider}`}
        />
      )}
      <ListRow
        leading={<ProviderTile initials={course.providerInitials} color={course.providerColor} />}
        title={course.provider}
        subtitle="About this provider"
        onPress={onOpenProvider}
      />
    </ListCard>
  );
}
