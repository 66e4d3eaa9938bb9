// The sheet's own input throws on blur in a browser.
export { TextInput as default } from "react-native";
