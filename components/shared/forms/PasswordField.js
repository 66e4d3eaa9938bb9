import { useState } from "react";

import { COLORS } from "../../../constants/colors";
import GlyphButton from "../../../ui/GlyphButton";
import TextField from "../../../ui/TextField";

// A browser would move the focus to the button, and put the keyboard away.
const keepFocus = (event) => event.preventDefault();

/** A password that can be shown. `isNew` lets the phone's password manager offer one. */
export default function PasswordField({ label, isNew, ...props }) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      label={label}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="go"
      button={
        <GlyphButton
          label={`${isShown ? "Hide" : "Show"} ${label.toLowerCase()}`}
          icon={isShown ? "eye-off-outline" : "eye-outline"}
          color={COLORS.quietText}
          secondTap="counts"
          onMouseDown={keepFocus}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
