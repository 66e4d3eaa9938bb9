import { useState } from "react";
import * as v from "valibot";

import { visibleLength } from "../../rules/input/text";
import { useRequest } from "./useRequest";

/**
 * A form over `firstValues` that is checked by the server's own schema.
 * `submit(schema, send)` calls `send` with the cleaned values, or puts each
 * error beside its field. A refusal that names no field is the `problem`.
 * `onFieldError` hears the name of the first field that stopped a submit.
 */
export function useForm(firstValues, { onFieldError } = {}) {
  const [edits, setEdits] = useState({});
  const [issues, setIssues] = useState({});
  const request = useRequest(async (send, output) => {
    try {
      await send(output);
    } catch (error) {
      if (error.details?.field) onFieldError?.(error.details.field);
      throw error;
    }
  });
  const values = { ...firstValues, ...edits };
  const refusedField = request.error?.details?.field;
  const isFieldRefused = Object.hasOwn(values, refusedField);

  function change(name, value) {
    setEdits((earlier) => ({ ...earlier, [name]: value }));
    setIssues((earlier) => ({ ...earlier, [name]: undefined }));
    request.forgetError();
  }

  function submit(schema, send) {
    const result = v.safeParse(schema, values);
    setIssues(result.issues ? v.flatten(result.issues).nested : {});
    if (result.success) {
      request.run(send, result.output);
    } else {
      request.forgetError();
      onFieldError?.(v.getDotPath(result.issues[0]));
    }
  }

  function forgetErrors() {
    setIssues({});
    request.forgetError();
  }

  /** The props of a TextField, with a counter when it has `limits`. */
  function field(name, limits) {
    return {
      value: values[name],
      error: name === refusedField ? request.problem : issues[name]?.[0],
      counter: limits && `${visibleLength(values[name])} / ${limits.max}`,
      onChangeText: (text) => change(name, text),
    };
  }

  return {
    values,
    change,
    field,
    submit,
    forgetErrors,
    reset: () => setEdits({}),
    isEdited: Object.keys(edits).some(
      (name) => edits[name] !== firstValues[name],
    ),
    isBusy: request.isBusy,
    error: request.error,
    hasFieldErrors: isFieldRefused || Object.values(issues).some(Boolean),
    problem: isFieldRefused ? null : request.problem,
  };
}
