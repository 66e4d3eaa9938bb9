// Documents made of named fields, each of which is read on its own.
import * as v from "valibot";

import { isGroup, pathsOf } from "./fieldPaths.js";

function readFields(entries, data, defaults) {
  if (typeof data !== "object" || data === null || Array.isArray(data))
    return { value: defaults, isDamaged: true };
  // Fields that only a newer version knows are carried along.
  const value = { ...data };
  let isDamaged = false;
  for (const [name, schema] of Object.entries(entries)) {
    const field = readField(schema, data[name], defaults[name]);
    value[name] = field.value;
    isDamaged ||= field.isDamaged;
  }
  return { value, isDamaged };
}

function readField(schema, stored, fallback) {
  const isMissing = stored === undefined;
  if (isGroup(schema) && !isMissing)
    return readFields(schema.entries, stored, fallback);
  const { success, output } = v.safeParse(schema, stored);
  if (success && output !== undefined)
    return { value: output, isDamaged: false };
  return { value: fallback, isDamaged: !isMissing };
}

/** A document whose missing fields take their defaults. Only a field that is there and wrong is damage. */
export function fieldsDocument(name, entries, defaults) {
  return {
    name,
    defaults,
    datedPaths: [],
    read: (data, fallbacks) => readFields(entries, data, fallbacks),
    write: (value) => value,
  };
}

/** A fields document that keeps the times of editTimes.js. */
export function datedDocument(name, entries, defaults) {
  const editedAt = v.record(v.string(), v.number());
  return {
    ...fieldsDocument(
      name,
      { ...entries, editedAt },
      { ...defaults, editedAt: {} },
    ),
    datedPaths: pathsOf(entries),
  };
}
