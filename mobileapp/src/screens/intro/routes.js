import { FirstRunScreen } from "./FirstRunScreen";

export const introRoutes = [{ name: "FirstRun", path: "welcome", component: FirstRunScreen }];
