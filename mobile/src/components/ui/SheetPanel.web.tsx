/** In a browser a drag downwards reloads the page, so the panel stays where it is. */
import type { ReactElement } from "react";
import { View } from "react-native";
import type { SheetPanelProps } from "./sheet.types";

export { Fragment as SheetRoot } from "react";

export function SheetPanel({ header, className, style, children }: SheetPanelProps): ReactElement {
  return (
    <View className={className} style={style}>
      {header}
      {children}
    </View>
  );
}
