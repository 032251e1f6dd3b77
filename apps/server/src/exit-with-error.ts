/** Ends a command with its error's message. The reader is an administrator, so no stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
