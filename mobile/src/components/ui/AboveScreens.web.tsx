import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { createPortal } from "react-dom";

/**
 * Lifts a sheet or dialog out of its screen, where its backdrop would dim only the list that holds
 * it. Afterwards the focus goes back to whatever opened it.
 */
export function AboveScreens({ children }: PropsWithChildren): ReactElement {
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => void setTimeout(() => opener?.focus({ preventScroll: true })), [opener]);
  return createPortal(children, document.body);
}
