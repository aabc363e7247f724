import { useDeviceState } from "../../hooks/useStoredState";
import { markTourDone } from "../../hooks/useTourDone";
import { Tour } from "../tour/Tour";
import { Intro } from "./Intro";

/** The intro, then the tour. Setting `tourDone` removes this route, which opens sign-in. */
export function FirstRunScreen() {
  const [cardIndex, setCardIndex] = useDeviceState("introCardIndex", 0);
  const [tourTab, setTourTab, clearTourTab] = useDeviceState("tourTab", null);

  if (tourTab) {
    return (
      <Tour tab={tourTab} onTabChange={setTourTab} onExit={clearTourTab} onDone={markTourDone} />
    );
  }
  return (
    <Intro
      cardIndex={cardIndex}
      onCardChange={setCardIndex}
      onStartTour={() => setTourTab("Home")}
      onSkip={markTourDone}
    />
  );
}
