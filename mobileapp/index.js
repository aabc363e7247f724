import { registerRootComponent } from "expo";
import { createApp } from "./src/createApp";
import { phoneServices } from "./src/services/phone";
import { PhonePager } from "./src/services/phonePager";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled.");

registerRootComponent(createApp({ ...phoneServices, Pager: PhonePager, apiUrl }));
