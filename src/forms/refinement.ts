/**
 * Runs a cross-field check even when other fields are invalid, so that all errors
 * show at once. The check must read only fields that are unchanged by a failure.
 */
export const DESPITE_OTHER_ERRORS = { when: (): boolean => true };
