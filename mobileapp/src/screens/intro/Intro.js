import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useReducedMotion, useSharedValue } from "react-native-reanimated";
import { Button, Screen } from "../../components";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../context/ServicesContext";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useFade } from "../../hooks/useFade";
import { INTRO_CARDS } from "./cards";
import { IntroCard } from "./IntroCard";
import { PageDots } from "./PageDots";

export function Intro({ cardIndex, onCardChange, onStartTour, onSkip }) {
  const { Pager } = useServices();
  const pagerRef = useRef(null);
  const [initialPage] = useState(cardIndex);
  const scrollPosition = useSharedValue(cardIndex);
  const isMotionReduced = useReducedMotion();
  const { fadeStyle, startFade } = useFade();
  const isLastCard = cardIndex === INTRO_CARDS.length - 1;

  function showCard(index) {
    if (isMotionReduced) {
      startFade();
      scrollPosition.set(index);
      pagerRef.current.setPageWithoutAnimation(index);
    } else {
      pagerRef.current.setPage(index);
    }
  }

  useAndroidBack(cardIndex > 0 ? () => showCard(cardIndex - 1) : null);

  return (
    <Screen
      title="Stepwell"
      scroll={false}
      action={<Button compact variant="plain" label="Skip" onPress={onSkip} style={styles.skip} />}
      footer={
        <>
          <PageDots count={INTRO_CARDS.length} index={cardIndex} scrollPosition={scrollPosition} />
          <Button
            label={isLastCard ? "Next: a quick tour" : "Next"}
            trailingIcon={ArrowRight}
            onPress={isLastCard ? onStartTour : () => showCard(cardIndex + 1)}
          />
          <Button
            compact
            variant="plain"
            label="I already have an account"
            onPress={onSkip}
            style={styles.signIn}
          />
        </>
      }
    >
      <Animated.View style={[styles.fill, fadeStyle]}>
        <Pager
          ref={pagerRef}
          testID="intro-pager"
          initialPage={initialPage}
          onPageScroll={({ nativeEvent }) =>
            scrollPosition.set(nativeEvent.position + nativeEvent.offset)
          }
          onPageSelected={({ nativeEvent }) => onCardChange(nativeEvent.position)}
          style={styles.fill}
        >
          {INTRO_CARDS.map((card, index) => (
            <IntroCard key={card.title} card={card} isActive={index === cardIndex} />
          ))}
        </Pager>
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  skip: { marginRight: -SPACING.md },
  signIn: { marginTop: -SPACING.xxs, marginBottom: -SPACING.sm },
});
