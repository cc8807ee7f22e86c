import type { ReactNode } from "react";
import type { ViewProps } from "react-native";

export interface SheetPanelProps extends Pick<ViewProps, "className" | "style" | "children"> {
  header: ReactNode;
  onClose(): void;
}
