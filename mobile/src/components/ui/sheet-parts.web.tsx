/** What the sheet library leaves to its user in a browser, where it draws a vaul drawer. */
import {
  useEffect,
  useRef,
  type CSSProperties,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { Drawer } from "vaul";

export const SHEET_FRAME: CSSProperties = {
  maxWidth: 720,
  margin: "0 auto",
  padding: "8px 0 env(safe-area-inset-bottom)",
  borderTopLeftRadius: 16,
  borderTopRightRadius: 16,
  outline: "none",
  animationDuration: "250ms",
};

/** Names the sheet for screen readers, and brings the keyboard's focus into it. */
export function SheetTitle({ children }: PropsWithChildren): ReactElement {
  const title = useRef<HTMLDivElement>(null);
  useEffect(
    () => title.current?.closest<HTMLElement>("[role=dialog]")?.focus({ preventScroll: true }),
    [],
  );
  return (
    <Drawer.Title asChild>
      <div ref={title}>{children}</div>
    </Drawer.Title>
  );
}
