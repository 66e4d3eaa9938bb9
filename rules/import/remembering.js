/** `read`, run once for each text. A file repeats a few dates and labels many times. */
export function remembering(read) {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) results.set(text, read(text));
    return results.get(text);
  };
}
