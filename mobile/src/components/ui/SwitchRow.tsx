import type { ReactElement } from "react";
import { Platform, Switch } from "react-native";
import { useColors } from "@/theme";
import { ListRow } from "./ListRow";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  className?: string;
}

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  className,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumb = colors["scrim-foreground"];
  return (
    <ListRow
      title={label}
      subtitle={hint}
      className={className}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          thumbColor={thumb}
          trackColor={{ true: colors.primary, false: colors["muted-foreground"] }}
          {...(Platform.OS === "web" && { activeThumbColor: thumb, style: { height: 26 } })}
        />
      }
    />
  );
}
