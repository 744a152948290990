/** Returns an empty string for an error that did not come from Firebase. */
export function getFirebaseErrorCode(error: unknown): string {
  return typeof error === "object" && error !== null && "code" in error
    ? String(error.code)
    : "";
}
