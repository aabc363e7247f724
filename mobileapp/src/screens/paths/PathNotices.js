import { formatMoney } from "@stepwell/rules/coursePrices.js";
import { IMPORTANCE } from "@stepwell/rules/levels.js";
import { joinNames } from "@stepwell/rules/text.js";
import Lock from "lucide-react-native/icons/lock";
import Sparkles from "lucide-react-native/icons/sparkles";
import { Banner } from "../../components";
import { useCoursePreferences } from "../../hooks/useCourses";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useRequestAdvice } from "../../hooks/usePaths";
import { usePathAccess } from "./usePathAccess";

export function ReadOnlyNotice() {
  const { isPremium, offerUpgrade } = usePathAccess();
  if (isPremium) return null;
  return (
    <Banner
      icon={Lock}
      message="On the free plan you can read your path, but not change it."
      action={{ label: "Upgrade", onPress: offerUpgrade }}
    />
  );
}

export function PathNotices({ omittedCredentials, totalCost }) {
  const budget = useCoursePreferences().data?.budget;
  const requiredNames = omittedCredentials
    .filter(({ importance }) => importance === IMPORTANCE.mustHave)
    .map(({ name }) => name);

  return (
    <>
      {requiredNames.length > 0 && (
        <Banner
          tone="warning"
          message={`These steps alone won't qualify you. The job also requires: ${joinNames(requiredNames, "and")}.`}
        />
      )}
      {Boolean(budget) && totalCost > budget && (
        <Banner
          tone="warning"
          message={`This is over your ${formatMoney(budget)} budget. Swap a course, or plan the path again.`}
        />
      )}
    </>
  );
}

export function AdviceNotice({ path }) {
  const { requirePremium } = usePathAccess();
  const requestAdvice = useRequestAdvice();
  const isOffline = useIsOffline();

  if (isOffline) return null;
  if (path.adviceStatus === "pending" || requestAdvice.isPending) {
    return <Banner icon={Sparkles} message="AI is adding a tip to each step. You can start now." />;
  }
  if (path.adviceStatus !== "failed") return null;
  return (
    <Banner
      icon={Sparkles}
      message="The AI tips didn't arrive. Your path is complete without them."
      action={{ label: "Try again", onPress: requirePremium(() => requestAdvice.mutate(path.id)) }}
    />
  );
}
