// A phone's screen reader follows pages and sheets by itself.

export function useTakesFocus() {}

export function useGivesFocusBack() {}

export function useReturnsToOpener() {}
