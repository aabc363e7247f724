import {
  FREE_COACH_MESSAGE_LIMIT,
  FREE_RESUME_LIMIT,
  hasPremiumAccess,
} from "@stepwell/rules/plans.js";
import { formatCount } from "@stepwell/rules/text.js";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet } from "react-native";
import { Button, HeroCard, Pill, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import { formatDate } from "../../utils/format";

const PLAN_NAMES = { free: "Free", trial: "Premium trial", premium: "Premium" };

function describeFreePlan({ planExpiresAt, planRenews }) {
  if (planRenews) {
    return "We're waiting for your app store to confirm your payment. Premium is back as soon as it does.";
  }
  return planExpiresAt
    ? `Premium ended on ${formatDate(planExpiresAt)}. You can still read everything you made with it.`
    : `${formatCount(FREE_RESUME_LIMIT, "resume")}, ${FREE_COACH_MESSAGE_LIMIT} coach messages a month, and as many gap analyses as you like.`;
}

function describePremiumPlan({ plan, planExpiresAt, planRenews }) {
  if (!planExpiresAt) return "Every feature is yours, with no end date.";
  const date = formatDate(planExpiresAt);
  if (!planRenews)
    return `Ends on ${date}. After that you move to the free plan and keep your data.`;
  const renewal = plan === "trial" ? `Your first payment is on ${date}.` : `Renews on ${date}.`;
  return `${renewal} You can cancel in your app store.`;
}

export function PlanCard({ account, onUpgrade }) {
  const isPremium = hasPremiumAccess(account.plan);
  return (
    <HeroCard>
      <Pill uppercase tone="onDark" label="Your plan" />
      <Text role="heading" aria-level={2} variant="display" color="onDark">
        {PLAN_NAMES[account.plan]}
      </Text>
      <Text color="onDarkMuted">
        {isPremium ? describePremiumPlan(account) : describeFreePlan(account)}
      </Text>
      {!isPremium && (
        <Button
          variant="light"
          icon={Sparkles}
          label="Upgrade to Premium"
          onPress={onUpgrade}
          style={styles.button}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.xs },
});
