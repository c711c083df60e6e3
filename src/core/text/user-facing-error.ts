/** An error whose `message` is written for the user and can be shown as it is. */
export class UserFacingError extends Error {
  override name = "UserFacingError";
}

export const WRITE_FAILURE_MESSAGE =
  "This could not be saved. The device may be full: free some space, then try again.";

/** Returns the message of a `UserFacingError`, or `fallbackMessage` for any other error. */
export function getErrorMessage(error: unknown, fallbackMessage = WRITE_FAILURE_MESSAGE): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
