import { SignInCodeScreen } from "./SignInCodeScreen";
import { SignInScreen } from "./SignInScreen";

export const signInRoutes = [
  { name: "SignIn", path: "sign-in", component: SignInScreen },
  { name: "SignInCode", path: "sign-in/code/:email", component: SignInCodeScreen },
];
