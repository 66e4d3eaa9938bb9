/** Resolves once what has been rendered is on screen, or the tab is hidden and draws no more. */
export function afterNextFrame() {
  return new Promise((resolve) => {
    document.addEventListener("visibilitychange", resolve, { once: true });
    // An observer first reports just before a paint, and a message arrives just after it.
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    const observer = new ResizeObserver(() => {
      observer.disconnect();
      port2.postMessage(null);
    });
    observer.observe(document.documentElement);
  });
}
