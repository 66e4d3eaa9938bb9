import { PASSWORD_LIMITS } from "../../rules/account/account";
import { animalName, ANIMALS, NAME_LIMITS } from "../../rules/account/profile";
import TextField from "../../ui/TextField";
import PasswordField from "../shared/forms/PasswordField";
import PortraitChoice from "../shared/forms/PortraitChoice";

/** `form` is that of useAccountForm. */
export default function AccountFields({ form }) {
  const leadingTo = (name) => ({
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.focusOn(name),
  });
  return (
    <>
      {form.isNew && (
        <>
          <PortraitChoice
            label="Animal"
            field="animal"
            options={ANIMALS}
            nameOf={animalName}
            look={form.look}
            onChange={({ animal }) => form.change("animal", animal)}
          />
          <TextField
            label="Name"
            placeholder={`Yours, or stay ${form.defaultName}`}
            autoCapitalize="words"
            autoComplete="given-name"
            autoCorrect={false}
            {...leadingTo("email")}
            {...form.field("displayName", NAME_LIMITS)}
          />
        </>
      )}
      <TextField
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        // So that iOS saves the password under this address.
        textContentType="username"
        autoCorrect={false}
        {...leadingTo("password")}
        {...form.field("email")}
      />
      <PasswordField
        label="Password"
        isNew={form.isNew}
        onSubmitEditing={form.submit}
        {...form.field("password")}
        counter={form.isNew && `${PASSWORD_LIMITS.min} or more characters`}
      />
    </>
  );
}
