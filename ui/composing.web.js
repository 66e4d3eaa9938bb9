import { useEffect } from "react";

// Safari ends the composition before the key goes down, and tells only by this code.
const TAKEN_BY_IME = 229;

/** Keeps an Escape that only ends an IME's composition from closing a Modal, which acts as the key rises. */
export function useEscapeWhileComposing() {
  useEffect(() => {
    let wasComposing = false;
    function noteKeyDown({ isComposing, keyCode, repeat }) {
      if (!repeat) wasComposing = isComposing || keyCode === TAKEN_BY_IME;
    }
    function holdKeyUp(event) {
      if (event.key === "Escape" && wasComposing) event.stopPropagation();
      wasComposing = false;
    }
    addEventListener("keydown", noteKeyDown, true);
    addEventListener("keyup", holdKeyUp, true);
    return () => {
      removeEventListener("keydown", noteKeyDown, true);
      removeEventListener("keyup", holdKeyUp, true);
    };
  }, []);
}
