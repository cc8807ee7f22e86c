import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

/** Two fields to a row. */
export function TermFields({ children }: PropsWithChildren): ReactElement {
  return <View className="-mx-1.5 flex-row flex-wrap gap-y-3">{children}</View>;
}
