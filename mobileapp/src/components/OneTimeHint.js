import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useEffect, useState } from "react";
import { deviceStore } from "../services/localStores";
import { Banner } from "./Banner";

/**
 * A tip that shows the first time it is mounted on a device, until it is dismissed or unmounted.
 *
 * @param props.name Stored on the device; renaming it shows the hint again.
 */
export function OneTimeHint({ name, message, style }) {
  const storeKey = `hintShown.${name}`;
  const [isVisible, setIsVisible] = useState(() => !deviceStore.get(storeKey));
  useEffect(() => {
    deviceStore.set(storeKey, true);
  }, [storeKey]);

  if (!isVisible) return null;
  return (
    <Banner
      icon={Lightbulb}
      message={message}
      style={style}
      onDismiss={() => setIsVisible(false)}
    />
  );
}
