import { NATIONAL_REGION, REGION_OPTIONS } from "@stepwell/rules/regions.js";
import { StyleSheet } from "react-native";
import { ControlledField, Row, Select, SwitchRow } from "../../components";
import { SPACING } from "../../constants/theme";

const STATE_OPTIONS = [
  { value: "", label: "Not tied to a state" },
  ...REGION_OPTIONS.filter(({ value }) => value !== NATIONAL_REGION),
];

export function RoleFields({ control }) {
  return (
    <>
      <ControlledField control={control} name="title" label="Job title" autoCapitalize="words" />
      <ControlledField control={control} name="employer" label="Employer" autoCapitalize="words" />
      <Row gap={SPACING.sm} style={styles.period}>
        <MonthField control={control} name="start" label="From" />
        <MonthField control={control} name="end" label="To" hint="Or “Present”" />
      </Row>
    </>
  );
}

export function EducationFields({ control }) {
  return (
    <>
      <ControlledField control={control} name="degree" label="Degree or diploma" />
      <ControlledField control={control} name="institution" label="School" autoCapitalize="words" />
      <ControlledField control={control} name="year" label="Year finished" inputMode="numeric" />
      <ControlledField control={control} name="inProgress" as={InProgressSwitch} />
    </>
  );
}

export function CertificationFields({ control }) {
  return (
    <>
      <ControlledField control={control} name="name" label="Certification or license" />
      <ControlledField control={control} name="issuer" label="Issued by" autoCapitalize="words" />
      <ControlledField
        control={control}
        name="region"
        label="State"
        as={Select}
        options={STATE_OPTIONS}
      />
      <Row gap={SPACING.sm} style={styles.period}>
        <MonthField control={control} name="issuedOn" label="Issued" />
        <MonthField control={control} name="expiresOn" label="Expires" />
      </Row>
    </>
  );
}

function MonthField(fieldProps) {
  return (
    <ControlledField
      placeholder="Month, year"
      autoCorrect={false}
      style={styles.month}
      {...fieldProps}
    />
  );
}

function InProgressSwitch({ value, onChange }) {
  return <SwitchRow title="I'm still studying" value={value} onChange={onChange} />;
}

const styles = StyleSheet.create({
  period: { alignItems: "flex-start" },
  month: { flex: 1 },
});
