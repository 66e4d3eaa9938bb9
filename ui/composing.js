/** A phone's keyboard keeps its own Escape. */
export function useEscapeWhileComposing() {}
