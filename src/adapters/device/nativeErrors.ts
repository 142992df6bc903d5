/** Expo derives `code` from the class name of the native exception. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** For a best-effort call whose failure the user cannot act on. */
export function ignoreFailure(operation: Promise<unknown>): void {
  operation.catch(() => undefined);
}
