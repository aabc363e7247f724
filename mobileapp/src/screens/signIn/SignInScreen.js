import { SIGN_IN_CODE_LENGTH } from "@stepwell/rules/limits.js";
import { codeRequestSchema } from "@stepwell/rules/schemas/auth.js";
import Mail from "lucide-react-native/icons/mail";
import { StyleSheet, View } from "react-native";
import { Button, ControlledField, EaseIn, Screen } from "../../components";
import { useServices } from "../../context/ServicesContext";
import { useRequestSignInCode } from "../../hooks/useSignIn";
import { useZodForm } from "../../hooks/useZodForm";
import { ProviderButtons } from "./ProviderButtons";
import { SignInError } from "./SignInError";
import { SignInHeading } from "./SignInHeading";

export function SignInScreen({ navigation }) {
  const { SignInAccessory } = useServices();
  const form = useZodForm(codeRequestSchema, { defaultValues: { email: "" } });
  const requestCode = useRequestSignInCode();

  function sendCode(email) {
    if (requestCode.isPending) return;
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate("SignInCode", { email }),
    });
  }

  const submitForm = form.handleSubmit(({ email }) => sendCode(email));
  const fillEmail = (email) => form.setValue("email", email, { shouldValidate: true });

  return (
    <Screen>
      <SignInHeading
        title="Welcome to Stepwell"
        message={`Sign in or create your account. We'll send you a ${SIGN_IN_CODE_LENGTH}-digit code, so there's no password.`}
      />
      <EaseIn index={1}>
        <ControlledField
          control={form.control}
          name="email"
          label="E-mail"
          icon={Mail}
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
        <SignInError mutation={requestCode} onRetry={() => submitForm()} />
        <Button
          requiresNetwork
          label="Send my code"
          loading={requestCode.isPending}
          onPress={submitForm}
        />
      </EaseIn>
      <ProviderButtons />
      <View style={styles.spacer} />
      {SignInAccessory && <SignInAccessory onSelectEmail={fillEmail} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spacer: { flex: 1 },
});
