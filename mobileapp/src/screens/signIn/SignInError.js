import { Banner } from "../../components";
import { getErrorMessage } from "../../services/apiError";

/** Shows why `mutation` failed, with a retry when the fault was not in what the user typed. */
export function SignInError({ mutation: { error, variables }, onRetry }) {
  if (!error) return null;
  const isRefusal = error.status >= 400 && error.status < 500;
  const retryAction = { label: "Try again", onPress: () => onRetry(variables) };
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={isRefusal ? undefined : retryAction}
    />
  );
}
