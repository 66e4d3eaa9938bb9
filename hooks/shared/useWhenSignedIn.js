import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { currentAccountId } from "../../stores/account/accountStore";

/**
 * Gives `whenSignedIn(purpose, action, { isNew })`. Signed out, it asks for an
 * account for a `purpose` such as "join First Glen", and the action waits until
 * this page is back with one. `isNew` is for a button that has said which it wants.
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

  return function whenSignedIn(purpose, action, { isNew } = {}) {
    if (currentAccountId()) return action();
    waiting.current = action;
    navigation.navigate("SignIn", { purpose, isNew });
  };
}
