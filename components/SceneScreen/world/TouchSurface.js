// React Native's own Pressable can lose a tap on a view that is moving.
export { Pressable as default } from "react-native-gesture-handler";
