import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useColors } from "@/theme";

/** Pull to refresh, which spins only for a pull and not for every refetch. */
export function useRefresh(
  onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const { primary } = useColors();
  if (!onRefresh) return undefined;
  function refresh(): void {
    setRefreshing(true);
    void Promise.allSettled([onRefresh?.()]).then(() => setRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={primary}
      colors={[primary]}
    />
  );
}
