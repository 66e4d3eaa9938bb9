import { BackHandler } from "react-native";

/** Takes over Android's back button until the returned function is called. */
export function onBackButton(listener) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
