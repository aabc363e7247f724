import { resolveClaims } from "@stepwell/rules/inventory.js";
import { StyleSheet, View } from "react-native";
import { CLAIM_SOURCES } from "../constants/claimSources";
import { SPACING } from "../constants/theme";
import { formatDate } from "../utils/format";
import { IconTile } from "./IconTile";
import { LevelBadge } from "./LevelBadge";
import { Quote } from "./Quote";
import { Row } from "./Row";
import { Text } from "./Text";

/**
 * Shows how a level was reached, and emphasises the claim that decides it.
 *
 * @param props.claims `{ source, level, claimedAt, reason?, evidence? }` in the order they apply.
 */
export function LevelReasons({ claims }) {
  if (claims.length === 0) return null;
  const decidingClaim = resolveClaims(claims);
  return (
    <View style={styles.claims}>
      {claims.map((claim, index) => (
        <ClaimReason key={index} claim={claim} isDeciding={claim === decidingClaim} />
      ))}
    </View>
  );
}

function ClaimReason({ claim, isDeciding }) {
  const { label, icon } = CLAIM_SOURCES[claim.source];
  const tone = isDeciding ? "primary" : "neutral";
  const date = formatDate(claim.claimedAt);
  return (
    <View style={styles.claim}>
      <Row gap={SPACING.sm}>
        <IconTile icon={icon} tone={tone} size={34} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{claim.reason ?? label}</Text>
          <Text variant="caption" color="muted">
            {claim.reason ? `${label} · ${date}` : date}
          </Text>
        </View>
        <LevelBadge level={claim.level} tone={tone} />
      </Row>
      {claim.evidence?.map((quote, index) => (
        <Quote key={index} {...quote} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  claims: { gap: SPACING.sm },
  claim: { gap: SPACING.xs },
  text: { flex: 1 },
});
