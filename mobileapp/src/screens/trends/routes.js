import { TrendsScreen } from "./TrendsScreen";

export const trendRoutes = [{ name: "Trends", path: "trends", component: TrendsScreen }];
