import { getRegionName } from "@stepwell/rules/regions.js";
import Info from "lucide-react-native/icons/info";
import MapPin from "lucide-react-native/icons/map-pin";
import { Pill } from "../../components";

/** Names the region of a `figure`, and says so when it is not the `requestedRegion`. */
export function RegionLabel({ figure, requestedRegion, tone }) {
  const regionName = getRegionName(requestedRegion);
  if (figure.region === requestedRegion)
    return <Pill tone={tone} icon={MapPin} label={regionName} />;
  return <Pill tone="warning" icon={Info} label={`National figures: none for ${regionName}`} />;
}
