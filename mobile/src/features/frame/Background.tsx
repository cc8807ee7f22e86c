import type { ReactElement } from "react";
import { useEventReminders } from "@/features/events/useEventReminders";
import { useStoreUpdates } from "@/features/membership/useStoreUpdates";
import { LibrarySync } from "@/features/reports/library/LibrarySync";

/** What runs behind every screen, and which Home can show without. */
export function Background(): ReactElement {
  useEventReminders();
  useStoreUpdates();
  return <LibrarySync />;
}
