import { useState } from "react";
import * as v from "valibot";

/** A subject's name while it is typed. `read()` gives it cleaned, or shows what is wrong and gives undefined. */
export function useSubjectField(schema, firstText = "") {
  const [text, setText] = useState(firstText);
  const [error, setError] = useState(null);

  function onChangeText(typed) {
    setText(typed);
    setError(null);
  }

  function read() {
    const { issues, output } = v.safeParse(schema, text);
    setError(issues?.[0].message);
    return issues ? undefined : output;
  }

  return { props: { value: text, error, onChangeText }, read };
}
