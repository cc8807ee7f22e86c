/** A fault in how a command was run or set up. The command prints its message, with no stack. */
export class Refusal extends Error {}
