/* eslint-disable import/no-duplicates -- The linter resolves both logos to one typings file. */
import appleLogo from "@iconify-icons/logos/apple";
import googleLogo from "@iconify-icons/logos/google-icon";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { Button, EaseIn, Row, Text } from "../../components";
import { COLORS, SPACING } from "../../constants/theme";
import { useProviderSignIn, useSignInProviders } from "../../hooks/useSignIn";
import { SignInError } from "./SignInError";

function createLogoIcon({ width, height, body }) {
  const xml = `<svg viewBox="0 0 ${width} ${height}">${body}</svg>`;
  return function LogoIcon({ size }) {
    return <SvgXml aria-hidden xml={xml} width={size} height={size} />;
  };
}

const BUTTON_PROPS_BY_PROVIDER = {
  google: { label: "Continue with Google", icon: createLogoIcon(googleLogo) },
  apple: { label: "Continue with Apple", icon: createLogoIcon(appleLogo) },
};

/** A button for each provider that the server is configured for. */
export function ProviderButtons() {
  const providers = useSignInProviders().data?.items ?? [];
  const providerSignIn = useProviderSignIn();
  if (providers.length === 0) return null;

  function startSignIn(provider) {
    if (!providerSignIn.isPending) providerSignIn.mutate(provider);
  }

  return (
    <EaseIn index={2}>
      <Row gap={SPACING.sm}>
        <View style={styles.line} />
        <Text variant="caption" color="muted">
          or
        </Text>
        <View style={styles.line} />
      </Row>
      <SignInError mutation={providerSignIn} onRetry={startSignIn} />
      {providers.map((provider) => (
        <Button
          key={provider}
          requiresNetwork
          variant="outlined"
          loading={providerSignIn.isPending && providerSignIn.variables === provider}
          onPress={() => startSignIn(provider)}
          {...BUTTON_PROPS_BY_PROVIDER[provider]}
        />
      ))}
    </EaseIn>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: 1, backgroundColor: COLORS.border },
});
