import type { Action } from "./Button";
import { confirm } from "./confirm";
import { useErrorMessage } from "./states";
import { toast } from "./toast";

type Question = Parameters<typeof confirm>[0];

/** Makes a button that asks, then makes the call, and says why if it fails. */
export function useConfirmedAction(): (
  question: Question,
  call: () => Promise<{ error?: unknown }>,
  onDone?: () => unknown,
) => Action {
  const messageOf = useErrorMessage();
  return (question, call, onDone) => ({
    label: question.confirmLabel,
    async onPress() {
      if (!(await confirm({ ...question, destructive: true }))) return;
      const { error } = await call();
      if (error) toast(messageOf(error));
      else onDone?.();
    },
  });
}
