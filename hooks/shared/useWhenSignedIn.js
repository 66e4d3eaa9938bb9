import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { currentAccountId } from "../../stores/account/accountStore";

/**
 * Gives `whenSignedIn(reason, action)`. Signed out, it opens Sign in with the
 * `reason`, and the action waits until this page is back with an account.
 */
export function useWhenSignedIn() {
  const navigation = useNavigation();
  const waiting = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const action = waiting.current;
      waiting.current = null;
      if (currentAccountId()) action?.();
    }, []),
  );

  return function whenSignedIn(reason, action) {
    if (currentAccountId()) return action();
    waiting.current = action;
    navigation.navigate("SignIn", { reason });
  };
}
