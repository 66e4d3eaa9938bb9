import { useState } from "react";

/** Which of a chart's values is being read, up to `lastIndex`. A step goes back by one, and round. */
export function useChosenIndex(lastIndex, firstChoice = lastIndex) {
  const [chosen, choose] = useState(null);
  const index = Math.max(0, Math.min(chosen ?? firstChoice, lastIndex));
  return {
    index,
    choose,
    step: () => choose(index > 0 ? index - 1 : lastIndex),
  };
}
