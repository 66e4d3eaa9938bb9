import TextField from "../../../ui/TextField";

/** `isNew` lets the phone's password manager offer one. */
export default function PasswordField({ isNew, ...props }) {
  return (
    <TextField
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCorrect={false}
      enterKeyHint="go"
      {...props}
    />
  );
}
