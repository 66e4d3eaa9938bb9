/** A problem that the operator can fix, printed as one line with no stack. */
export class OperatorError extends Error {}
