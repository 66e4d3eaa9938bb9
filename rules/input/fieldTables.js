// Reads the tables that declare a thing's fields, such as SESSION_FIELDS.

/** An object with what `convert(field, name)` makes of each field. */
export function mapFields(table, convert) {
  return Object.fromEntries(
    Object.entries(table).map(([name, field]) => [name, convert(field, name)]),
  );
}

/** The part of a table for which `isWanted(field, name)` holds. */
export function fieldsWhere(table, isWanted) {
  return Object.fromEntries(
    Object.entries(table).filter(([name, field]) => isWanted(field, name)),
  );
}
