/** A configuration problem that the operator can correct from the message alone. */
export class StartupError extends Error {}

/** Ends the process, without a stack trace for a `StartupError`. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
