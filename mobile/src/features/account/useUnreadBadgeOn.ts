import { useStoredValue } from "@/redux/hooks";

export const useUnreadBadgeOn = (): ReturnType<typeof useStoredValue<boolean>> =>
  useStoredValue("unreadBadge", true);
