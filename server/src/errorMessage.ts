export function getErrorMessage(error: unknown): string {
  // Node gives an AggregateError with no message when every address of a host refuses to connect.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}
