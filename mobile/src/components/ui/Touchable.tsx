import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { cn } from "./cn";

/** A button with no look of its own, other than dimming when pressed. */
export function Touchable({ className, ...rest }: PressableProps): ReactElement {
  return <Pressable role="button" className={cn("active:opacity-60", className)} {...rest} />;
}
