// A document as text: { version, data }.
import { STORAGE_MIGRATIONS } from "./migrations.js";
import { STORAGE_VERSION } from "./storedData.js";

/**
 * Reads text, or null for none, as { value, isDamaged, isNewer }. The value has
 * whatever could be read, and defaults for the rest.
 */
export function decodeDocument(document, text) {
  const { name, defaults } = document;
  if (text === null) return { value: defaults };
  try {
    const { version, data } = JSON.parse(text);
    if (!Number.isInteger(version) || version < 1)
      return { value: defaults, isDamaged: true };
    if (version > STORAGE_VERSION) return { value: defaults, isNewer: true };
    const migrated = STORAGE_MIGRATIONS.slice(version - 1).reduce(
      (older, step) => step(older, name),
      data,
    );
    return document.read(migrated, defaults);
  } catch {
    return { value: defaults, isDamaged: true };
  }
}

/** A document's value as text, in the present version. */
export function encodeDocument(document, value) {
  return JSON.stringify({
    version: STORAGE_VERSION,
    data: document.write(value),
  });
}
