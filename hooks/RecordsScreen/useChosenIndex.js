import { useState } from "react";
import { clamp } from "../../rules/input/clamp";

/** Which of a chart's values is being read, up to `lastIndex`. A step goes back by one, and round. */
export function useChosenIndex(lastIndex, firstChoice = lastIndex) {
  const [chosen, choose] = useState(null);
  const index = clamp(chosen ?? firstChoice, 0, lastIndex);
  return {
    index,
    choose,
    step: () => choose(index > 0 ? index - 1 : lastIndex),
  };
}
