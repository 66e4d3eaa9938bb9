/** A phone has neither a tab nor a space bar. */
export function useDesk() {}
