/** Its message names the cause in the user's words, and is shown as it is. */
export class UserFacingError extends Error {}

/** The data exceeds what can be stored and read back. */
export class CapacityError extends Error {}
