import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useForm } from "../../hooks/shared/useForm";
import {
  CredentialsSchema,
  PASSWORD_LIMITS,
  RegistrationSchema,
} from "../../rules/account/account";
import { createAccount, signIn } from "../../stores/account/signIn";
import Button from "../../ui/Button";
import Problem from "../../ui/Problem";
import Stack from "../../ui/Stack";
import TextField from "../../ui/TextField";
import Words from "../../ui/Words";
import AboutLinks from "../shared/AboutLinks";
import PasswordField from "../shared/forms/PasswordField";
import OperatorContact from "../shared/OperatorContact";

const WAYS = {
  signIn: { schema: CredentialsSchema, enter: signIn },
  createAccount: { schema: RegistrationSchema, enter: createAccount },
};

/** Goes back once signed in. The page that asked then finishes what it was doing. */
export default function SignInForm({
  reason = "An account lets you join camps and syncs your records.",
}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const form = useForm({ email: "", password: "" });
  const password = useRef(null);
  const [lastWay, setLastWay] = useState(null);
  const [hasEntered, setHasEntered] = useState(false);

  useEffect(() => {
    if (hasEntered && isFocused) navigation.goBack();
  }, [hasEntered, isFocused, navigation]);

  function submit(way) {
    form.submit(way.schema, async (credentials) => {
      setLastWay(way);
      await way.enter(credentials);
      setHasEntered(true);
    });
  }

  return (
    <>
      <Stack>
        <Words>{reason}</Words>
        <TextField
          label="Email"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => password.current.focus()}
          {...form.field("email")}
        />
        <PasswordField
          ref={password}
          label="Password"
          onSubmitEditing={() => submit(WAYS.signIn)}
          {...form.field("password")}
        />
        <Problem>
          {form.error?.code === "blocked_words"
            ? `${form.problem}. Others would see it, so change it in Settings.`
            : form.problem}
        </Problem>
        <Button
          label="Sign in"
          look="main"
          isBusy={form.isBusy && lastWay === WAYS.signIn}
          onPress={() => submit(WAYS.signIn)}
        />
        <Button
          label="Create account"
          isBusy={form.isBusy && lastWay === WAYS.createAccount}
          onPress={() => submit(WAYS.createAccount)}
        />
        <Words kind="small">
          New here? Choose a password of {PASSWORD_LIMITS.min} or more
          characters. By creating an account you accept the terms of use.
        </Words>
        <OperatorContact
          lead={
            form.error?.code === "suspended"
              ? "Want to know why it is suspended?"
              : "Forgotten your password?"
          }
        />
      </Stack>
      <AboutLinks />
    </>
  );
}
