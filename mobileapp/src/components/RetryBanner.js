import { getErrorMessage } from "../services/apiError";
import { Banner } from "./Banner";

/** The `error` of a request to the language model, if any. A 402 is left to the upgrade sheet. */
export function RetryBanner({ error, onRetry }) {
  if (!error || error.status === 402) return null;
  if (error.code === "model_unavailable") return <Banner message={error.message} />;
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
