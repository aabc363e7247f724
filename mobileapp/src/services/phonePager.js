// Kept out of phone.js, which the dev entry bundles for every platform: Metro cannot resolve this
// library for a browser.
export { default as PhonePager } from "react-native-pager-view";
