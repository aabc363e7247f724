import { TourReplayScreen } from "./TourReplayScreen";

export const tourRoutes = [
  {
    name: "Tour",
    path: "tour",
    component: TourReplayScreen,
    // iOS's swipe back would compete with the pace slider.
    options: { animation: "fade", gestureEnabled: false },
  },
];
