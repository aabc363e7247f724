import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, GRADIENTS, RADIUS, SHADOWS, SPACING } from "../constants/theme";
import { Gradient } from "./Gradient";
import { Touchable } from "./Touchable";

/** A white card. With `onPress` the whole card is one button, so it must hold no other. */
export function Card({ style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children, style, ...viewProps }) {
  return (
    <Card style={[styles.listCard, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** The dark card that carries a screen's big number. Text on it is `onDark` or `onDarkMuted`. */
export function HeroCard({ children, style, ...cardProps }) {
  return (
    <Card style={[styles.heroCard, style]} {...cardProps}>
      <Gradient colors={GRADIENTS.hero} style={[StyleSheet.absoluteFill, styles.heroFill]} />
      {children}
    </Card>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
    boxShadow: SHADOWS.card,
  },
  listCard: { gap: 0, paddingVertical: SPACING.xxs },
  heroCard: {
    padding: SPACING.lg,
    borderRadius: RADIUS.hero,
    backgroundColor: GRADIENTS.hero[0],
    boxShadow: SHADOWS.hero,
    isolation: "isolate",
  },
  heroFill: { borderRadius: RADIUS.hero, zIndex: -1 },
  divider: { height: 1, backgroundColor: COLORS.divider },
});
