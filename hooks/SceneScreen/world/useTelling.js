import { useEffect, useEffectEvent, useState } from "react";

const PAUSE_MS = 900;
// Whatever is cut short before it could be read is told again.
const READ_MS = 1500;
const SHOWN_MS = { line: 4500, sparks: 6000, list: 7000 };

/** The news being told, or null. While `isOpen`, it takes up `next` after a pause, and holds it for a while. */
export default function useTelling(next, { isOpen, onTold }) {
  const [telling, setTelling] = useState(null);
  if (telling && !isOpen) setTelling(null);

  const begin = useEffectEvent(() => setTelling(next));
  const isDue = isOpen && Boolean(next) && !telling;
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => begin(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isDue]);

  const noteTold = useEffectEvent(() => onTold(telling));
  useEffect(() => {
    if (!telling) return;
    const timers = [
      setTimeout(() => noteTold(), READ_MS),
      setTimeout(() => setTelling(null), SHOWN_MS[telling.kind]),
    ];
    return () => timers.forEach(clearTimeout);
  }, [telling]);

  return telling;
}
