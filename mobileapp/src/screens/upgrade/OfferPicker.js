import { getYearlySavingPercent } from "@stepwell/rules/offers.js";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet } from "react-native";
import { Row, Text, Touchable } from "../../components";
import { COLORS, RADIUS, SPACING } from "../../constants/theme";

const LABELS_BY_PERIOD = { month: "Monthly", year: "Yearly" };

export function OfferPicker({ offers, selectedOffer, onSelect }) {
  const savingPercent = getYearlySavingPercent(offers);
  return (
    <Row role="radiogroup" aria-label="Billing period" style={styles.offers}>
      {offers.map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          savingPercent={offer.period === "year" ? savingPercent : 0}
          isSelected={offer === selectedOffer}
          onPress={() => onSelect(offer)}
        />
      ))}
    </Row>
  );
}

function OfferCard({ offer, savingPercent, isSelected, onPress }) {
  const SelectionIcon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.offer, isSelected && styles.selectedOffer]}
    >
      <Row spread>
        <Text variant="bodyStrong">{LABELS_BY_PERIOD[offer.period]}</Text>
        <SelectionIcon size={20} color={isSelected ? COLORS.primary : COLORS.muted} />
      </Row>
      <Text variant="title">{offer.priceText}</Text>
      {savingPercent > 0 ? (
        <Text variant="captionStrong" color="success">
          Save {savingPercent}%
        </Text>
      ) : (
        <Text variant="caption" color="muted">
          Every {offer.period}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offers: { alignItems: "stretch" },
  offer: {
    flex: 1,
    gap: 2,
    padding: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: COLORS.border,
  },
  selectedOffer: { borderColor: COLORS.primary, backgroundColor: COLORS.page },
});
