// In a browser this one is a real button, which keys and screen readers can press.
export { Pressable as default } from "react-native";
