/** A list in pieces small enough for one query or message. */
export function chunksOf(items, size = 500) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
