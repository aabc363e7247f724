import { RewriteScreen } from "./RewriteScreen";

export const coachRoutes = [{ name: "Rewrite", path: "rewrite", component: RewriteScreen }];
