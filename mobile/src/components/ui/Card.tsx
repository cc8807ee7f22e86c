import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Button, type Action } from "./Button";
import { cn } from "./cn";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CardProps extends ViewProps {
  onPress?(): void;
  /** Without padding, for rows or a photo. */
  flush?: boolean;
}

export function Card({ onPress, flush, className, ...rest }: CardProps): ReactElement {
  const classes = cn(
    "overflow-hidden rounded-lg border border-border bg-card",
    !flush && "gap-3 p-4",
    className,
  );
  if (onPress) return <Touchable className={classes} onPress={onPress} {...rest} />;
  return <View className={classes} {...rest} />;
}

interface SectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
  badge?: ReactNode;
  action?: Action;
  className?: string;
}

export function Section({
  title,
  hint,
  badge,
  action,
  className,
  children,
}: SectionProps): ReactElement {
  return (
    <View className={cn("gap-3 pt-2", className)}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </View>
        {badge}
        {action && <Button {...action} variant="ghost" size="small" className="-my-2 -mr-3" />}
      </View>
      {children}
    </View>
  );
}

export const Divider = (): ReactElement => <View className="h-px bg-border" />;
