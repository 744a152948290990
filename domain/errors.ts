/** An expected failure whose `message` is written for the app's users. */
export class UserFacingError extends Error {}

/** The server did not answer. The same request may succeed later. */
export class ServerUnreachableError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super(
      "This needs a signal, and the server could not be reached. Try again when you have one.",
      options,
    );
  }
}

/** The server answered and refused. Repeating the request will not help. */
export class RequestRefusedError extends UserFacingError {}

export function logError(error: unknown): void {
  console.error(error);
}

/** For background work, where a missing signal is normal. */
export function logUnlessUnreachable(error: unknown): void {
  if (!(error instanceof ServerUnreachableError)) logError(error);
}

export function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  logError(error);
  return "Something went wrong. Please try again.";
}
