import { SIGN_IN_CODE_LENGTH } from "@stepwell/rules/limits.js";
import { StyleSheet } from "react-native";
import { OtpInput } from "react-native-otp-entry";
import { COLORS, SPACING, TYPOGRAPHY } from "../../constants/theme";

export function CodeField(otpInputProps) {
  return (
    <OtpInput
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      hideStick
      focusColor={COLORS.primary}
      textInputProps={{ "aria-label": `${SIGN_IN_CODE_LENGTH}-digit code` }}
      textProps={{ "aria-hidden": true, maxFontSizeMultiplier: 1.4 }}
      theme={{
        containerStyle: styles.cells,
        pinCodeContainerStyle: styles.cell,
        pinCodeTextStyle: styles.digit,
        disabledPinCodeContainerStyle: styles.disabledCell,
      }}
      {...otpInputProps}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: SPACING.xs, maxWidth: 380, alignSelf: "center" },
  cell: {
    flex: 1,
    height: 60,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  disabledCell: { backgroundColor: COLORS.divider },
  digit: { ...TYPOGRAPHY.display, fontSize: 24, color: COLORS.text },
});
