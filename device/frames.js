/** Resolves once what has been rendered is on screen. */
export function afterNextFrame() {
  return new Promise((resolve) =>
    requestAnimationFrame(() => setTimeout(resolve)),
  );
}
