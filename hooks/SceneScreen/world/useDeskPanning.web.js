import { useEffect, useRef } from "react";

const KEY_DISTANCES = { ArrowLeft: -60, ArrowRight: 60 };
const LONGEST_CLICK = 8;

/** Pans by wheel and arrow keys within the view that gets the returned ref. */
export default function useDeskPanning({ glideBy, shiftBy }) {
  const ref = useRef(null);
  const pressedAtX = useRef(0);

  useEffect(() => {
    const listening = new AbortController();
    const listen = (type, listener) =>
      ref.current.addEventListener(type, listener, {
        capture: true,
        passive: false,
        signal: listening.signal,
      });

    listen("wheel", (event) => {
      if (event.ctrlKey) return;
      event.preventDefault();
      shiftBy(event.deltaX + event.deltaY);
    });
    listen(
      "keydown",
      ({ key }) => key in KEY_DISTANCES && glideBy(KEY_DISTANCES[key]),
    );
    // An animal moves with the mouse that drags it, so the browser takes the drag for a click.
    listen("pointerdown", ({ clientX }) => (pressedAtX.current = clientX));
    listen("click", (event) => {
      if (
        event.detail > 0 &&
        Math.abs(event.clientX - pressedAtX.current) > LONGEST_CLICK
      )
        event.stopPropagation();
    });
    return () => listening.abort();
  }, [glideBy, shiftBy]);

  return ref;
}
