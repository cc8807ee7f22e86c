import type { ReactElement } from "react";
import { View } from "react-native";
import { useStrings } from "@/i18n";
import { Button, type Action } from "./Button";
import { cn } from "./cn";
import { Icon } from "./Icon";
import { kitStrings } from "./kit.strings";
import { Text } from "./Text";

const TONES = {
  muted: { ground: "bg-muted", color: "muted-foreground", icon: "information-circle-outline" },
  primary: { ground: "bg-accent", color: "primary", icon: "checkmark-circle-outline" },
  warning: { ground: "bg-warning-ground", color: "warning", icon: "warning-outline" },
  destructive: { ground: "bg-destructive/10", color: "destructive", icon: "alert-circle-outline" },
} as const;
export type Tone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: Tone;
  className?: string;
}

export function Badge({ label, tone = "muted", className }: BadgeProps): ReactElement {
  return (
    // The outer row keeps the badge from stretching in a column, without moving it in a row.
    <View className={cn("flex-row", className)}>
      <View className={cn("shrink rounded-full px-2 py-0.5", TONES[tone].ground)}>
        <Text variant="caption" tone={tone} className="font-medium">
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Goes wherever figures are invented. */
export function SampleBadge(): ReactElement {
  return <Badge label={useStrings(kitStrings).sample} tone="warning" />;
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  action?: Action;
  className?: string;
}

export function Notice({
  message,
  title,
  tone = "muted",
  action,
  className,
}: NoticeProps): ReactElement {
  const { ground, color, icon } = TONES[tone];
  return (
    <View
      role={tone === "destructive" ? "alert" : undefined}
      className={cn("flex-row items-start gap-2 rounded-lg p-3", ground, className)}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1">
        {title ? (
          <Text variant="label" tone={tone} className="font-semibold">
            {title}
          </Text>
        ) : null}
        <Text variant="label" tone={tone} className="font-normal">
          {message}
        </Text>
      </View>
      {action && (
        <Button {...action} variant="ghost" size="small" className="-my-3 -mr-2 self-center" />
      )}
    </View>
  );
}
