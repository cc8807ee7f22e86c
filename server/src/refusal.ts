/** A fault in how a command was run or set up. The command prints its message, with no stack. */
export class Refusal extends Error {}

/** One line that names the first cause of `error`, in place of its stack. */
export function refusalFor(failure: string, error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { cause, message, code } = error as NodeJS.ErrnoException;
  return cause ? refusalFor(failure, cause) : new Refusal(`${failure}: ${message || code}`);
}
