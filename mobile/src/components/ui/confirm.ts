import { createPrompt } from "./prompt";

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** `confirm` resolves to true if the user agrees. */
export const { ask: confirm, usePending: useQuestion } = createPrompt<Question, boolean>(false);
