import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from "@stepwell/rules/limits.js";
import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button, EaseIn, Screen, Text } from "../../components";
import { COLORS, LAYOUT } from "../../constants/theme";
import { useServices } from "../../context/ServicesContext";
import { useCountdown } from "../../hooks/useCountdown";
import { useRequestSignInCode, useVerifySignInCode } from "../../hooks/useSignIn";
import { showToast } from "../../services/toasts";
import { formatCountdown } from "../../utils/format";
import { CodeField } from "./CodeField";
import { SignInError } from "./SignInError";
import { SignInHeading } from "./SignInHeading";

const RESEND_DELAY_MS = 30_000;

const getNextResendTime = () => Date.now() + RESEND_DELAY_MS;

export function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const { SignInAccessory } = useServices();
  const codeFieldRef = useRef(null);
  const verifyCode = useVerifySignInCode();
  const requestCode = useRequestSignInCode();
  const [resendTime, setResendTime] = useState(getNextResendTime);
  const secondsUntilResend = useCountdown(resendTime);

  function submitCode(code) {
    if (verifyCode.isPending) return;
    requestCode.reset();
    verifyCode.mutate({ email, code }, { onError: clearRefusedCode });
  }

  function clearRefusedCode(error) {
    if (error.attemptsLeft !== undefined) codeFieldRef.current.clear();
  }

  function resendCode() {
    verifyCode.reset();
    requestCode.mutate(email, {
      onSuccess() {
        codeFieldRef.current.clear();
        setResendTime(getNextResendTime());
        showToast("We sent you a new code.");
      },
    });
  }

  return (
    <Screen>
      <SignInHeading
        title="Check your e-mail"
        message={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <EaseIn index={1}>
        <CodeField
          ref={codeFieldRef}
          disabled={verifyCode.error?.attemptsLeft === 0}
          onFilled={submitCode}
        />
        <SignInError mutation={verifyCode} onRetry={({ code }) => submitCode(code)} />
        <SignInError mutation={requestCode} onRetry={resendCode} />
        {verifyCode.isPending && (
          <ActivityIndicator
            accessibilityLabel="Checking your code"
            color={COLORS.primary}
            style={styles.line}
          />
        )}
        <View style={styles.line}>
          {secondsUntilResend > 0 ? (
            <Text centered color="muted">
              Send a new code in {formatCountdown(secondsUntilResend)}
            </Text>
          ) : (
            <Button
              compact
              requiresNetwork
              variant="plain"
              label="Send a new code"
              loading={requestCode.isPending}
              onPress={resendCode}
            />
          )}
        </View>
      </EaseIn>
      <View style={styles.spacer} />
      {SignInAccessory && <SignInAccessory />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: LAYOUT.touchTarget, justifyContent: "center" },
  spacer: { flex: 1 },
});
