import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Notice } from "@/components/ui";
import { useStrings } from "@/i18n";
import { retryOwedWrites, useWritesOwed } from "@/services/durable-writes";
import { frameStrings } from "./frame.strings";

const RETRY_MS = 3000;

/** Stays under every screen for as long as something could not be stored. */
export function StorageFullBanner(): ReactElement | null {
  const { storageFull, storageFullHint } = useStrings(frameStrings);
  const { bottom } = useSafeAreaInsets();
  const isFull = useWritesOwed();
  useEffect(() => {
    if (!isFull) return;
    const timer = setInterval(retryOwedWrites, RETRY_MS);
    return () => clearInterval(timer);
  }, [isFull]);
  if (!isFull) return null;
  return (
    <View className="bg-background px-2 pt-2" style={{ paddingBottom: Math.max(bottom, 8) }}>
      <Notice tone="destructive" title={storageFull} message={storageFullHint} />
    </View>
  );
}
