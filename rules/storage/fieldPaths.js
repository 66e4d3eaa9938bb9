// A field is named by its path: "keepsScreenAwake", or "notifications.fireLit"
// for one in a group. A group is a plain `v.object` among a document's entries.

/** Whether a schema is a group of fields. */
export function isGroup(schema) {
  return schema.type === "object";
}

/** The path of every field among some schema entries. */
export function pathsOf(entries) {
  return Object.entries(entries).flatMap(([name, schema]) =>
    isGroup(schema)
      ? pathsOf(schema.entries).map((path) => `${name}.${path}`)
      : [name],
  );
}

/** The value at a path, or undefined. */
export function valueAt(object, path) {
  return path.split(".").reduce((inner, name) => inner?.[name], object);
}

/** A copy of an object with a value at a path. */
export function withValueAt(object, path, value) {
  const [name, ...rest] = path.split(".");
  return {
    ...object,
    [name]: rest.length
      ? withValueAt(object?.[name], rest.join("."), value)
      : value,
  };
}
