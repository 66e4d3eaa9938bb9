import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import {
  CredentialsSchema,
  newAccountSchema,
} from "../../rules/account/account";
import { madeUpNameAs } from "../../rules/account/profile";
import { scarfOf } from "../../rules/account/scarves";
import { useAccountStore } from "../../stores/account/accountStore";
import { createAccount, signIn } from "../../stores/account/signIn";
import { useMe } from "../shared/useCampers";
import { useForm } from "../shared/useForm";

/**
 * The form that makes an account if it `isNew`, and otherwise signs in. It goes
 * back once signed in, and the page that asked finishes what it was doing.
 */
export function useAccountForm(startsAsNew) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const me = useMe();
  const isSignedIn = useAccountStore(({ accountId }) => accountId !== null);
  const wasSignedIn = useAccountStore((account) => account.wasSignedIn);
  const [isNew, setIsNew] = useState(startsAsNew ?? !wasSignedIn);
  const inputs = useRef(new Map());
  const focusOn = (name) => inputs.current.get(name)?.focus();
  const form = useForm(
    {
      displayName: madeUpNameAs(me.displayName, me.animal)
        ? ""
        : me.displayName,
      animal: me.animal,
      email: "",
      password: "",
    },
    { onFieldError: focusOn },
  );
  const { animal, email, password } = form.values;
  const defaultName = madeUpNameAs(me.displayName, animal) ?? me.displayName;

  const isDone = isSignedIn && !form.isBusy;
  useEffect(() => {
    if (isDone && isFocused) navigation.goBack();
  }, [isDone, isFocused, navigation]);

  function submitAs(asNew) {
    if (asNew) form.submit(newAccountSchema(defaultName), createAccount);
    else form.submit(CredentialsSchema, signIn);
  }

  function switchWay() {
    setIsNew(!isNew);
    form.forgetErrors();
    // Sign in has nothing more to ask of whoever has filled these in.
    if (isNew && email && password) submitAs(false);
  }

  return {
    ...form,
    isNew,
    defaultName,
    look: { animal, scarf: scarfOf(me) },
    field: (name, limits) => ({
      ...form.field(name, limits),
      ref: (input) => void inputs.current.set(name, input),
    }),
    focusOn,
    submit: () => submitAs(isNew),
    switchWay,
  };
}
