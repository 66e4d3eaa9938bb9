import { useNavigation } from "@react-navigation/native";

/** Gives a function that closes all pages, unless the member has moved on while the server answered. */
export function useReturnToScene() {
  const navigation = useNavigation();
  return function returnToScene() {
    if (navigation.isFocused()) navigation.popToTop();
  };
}
