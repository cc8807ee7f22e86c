import { useSyncExternalStore } from "react";

interface Pending<Question, Answer> {
  question: Question;
  answer(answer: Answer): void;
}

export interface Prompt<Question, Answer> {
  ask(question: Question): Promise<Answer>;
  /** For the one component that shows the question. */
  usePending(): Pending<Question, Answer> | null;
}

/** Lets code outside React await the user's answer. A new question dismisses the one before it. */
export function createPrompt<Question, Answer>(dismissed: Answer): Prompt<Question, Answer> {
  let pending: Pending<Question, Answer> | null = null;
  const listeners = new Set<() => void>();
  function show(next: typeof pending): void {
    pending = next;
    listeners.forEach((listener) => listener());
  }
  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return {
    ask: (question) =>
      new Promise((resolve) => {
        pending?.answer(dismissed);
        show({
          question,
          answer(answer) {
            show(null);
            resolve(answer);
          },
        });
      }),
    usePending: () => useSyncExternalStore(subscribe, () => pending),
  };
}
