import { useRef, useState } from "react";

import { useForm } from "../../hooks/shared/useForm";
import {
  PASSWORD_LIMITS,
  PasswordChangeSchema,
} from "../../rules/account/account";
import { changePassword } from "../../stores/account/credentials";
import Button from "../../ui/Button";
import Problem from "../../ui/Problem";
import Stack from "../../ui/Stack";
import Words from "../../ui/Words";
import PasswordField from "../shared/forms/PasswordField";
import Confirmation from "../shared/notices/Confirmation";

export default function PasswordForm() {
  const form = useForm({ currentPassword: "", newPassword: "" });
  const newPassword = useRef(null);
  const [hasChanged, setHasChanged] = useState(false);

  function submit() {
    setHasChanged(false);
    form.submit(PasswordChangeSchema, async (passwords) => {
      await changePassword(passwords);
      form.reset();
      setHasChanged(true);
    });
  }

  return (
    <Stack>
      <Words kind="small">
        Choose one of {PASSWORD_LIMITS.min} or more characters. Your other
        devices will be signed out.
      </Words>
      <PasswordField
        label="Current password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPassword.current.focus()}
        {...form.field("currentPassword")}
      />
      <PasswordField
        ref={newPassword}
        label="New password"
        isNew
        onSubmitEditing={submit}
        {...form.field("newPassword")}
      />
      <Problem>{form.problem}</Problem>
      <Button
        label="Change password"
        look="main"
        isBusy={form.isBusy}
        onPress={submit}
      />
      <Confirmation isCentered>{hasChanged && "Password changed"}</Confirmation>
    </Stack>
  );
}
