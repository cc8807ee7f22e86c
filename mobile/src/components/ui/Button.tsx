import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { ActivityIndicator, type PressableProps } from "react-native";
import { useColors, type ColorName } from "@/theme";
import { cn } from "./cn";
import { Icon, type IconName } from "./Icon";
import { Text, type TextProps } from "./Text";
import { Touchable } from "./Touchable";

const buttonClasses = cva("flex-row items-center justify-center gap-2 rounded-lg py-2", {
  variants: {
    variant: {
      primary: "bg-primary",
      secondary: "bg-accent",
      outline: "border border-border bg-card",
      ghost: "",
      destructive: "border border-border bg-card",
    },
    size: { regular: "min-h-12 px-4", small: "min-h-11 px-3" },
  },
});

const INKS = {
  primary: { color: "primary-foreground", tone: "onPrimary" },
  secondary: { color: "primary", tone: "primary" },
  outline: { color: "foreground", tone: "default" },
  ghost: { color: "primary", tone: "primary" },
  destructive: { color: "destructive", tone: "destructive" },
} satisfies Record<string, { color: ColorName; tone: TextProps["tone"] }>;

/** A button that a part draws for its caller. */
export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Omit<PressableProps, "children"> {
  label: string;
  variant?: keyof typeof INKS;
  size?: "regular" | "small";
  icon?: IconName;
  /** Shows a spinner and takes no second tap. */
  loading?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    variant = "primary",
    size = "regular",
    icon,
    loading,
    disabled,
    className,
    ...rest
  } = props;
  const { color, tone } = INKS[variant];
  const colors = useColors();
  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      className={cn(buttonClasses({ variant, size }), disabled && "opacity-40", className)}
      {...rest}
    >
      {loading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !loading && <Icon name={icon} color={color} size={18} />}
      <Text
        variant={size === "small" ? "label" : "body"}
        tone={tone}
        className="shrink text-center font-semibold"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<PressableProps, "children"> {
  icon: IconName;
  /** Read out, not shown. */
  label: string;
  color?: ColorName;
  /** For a round button over a map. */
  floating?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, color, floating, className, ...rest } = props;
  return (
    <Touchable
      aria-label={label}
      className={cn(
        "h-11 w-11 items-center justify-center rounded-full",
        floating && "border border-border bg-card shadow-md",
        rest.disabled && "opacity-40",
        className,
      )}
      {...rest}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
