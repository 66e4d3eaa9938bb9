/** Waits. A hidden tab's chained timers run only once a minute, so a message breaks the chain. */
export function pause(milliseconds) {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    setTimeout(() => port2.postMessage(null), milliseconds);
  });
}
