import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeProps } from "react-native";
import { cn } from "./cn";

const textClasses = cva("", {
  variants: {
    variant: {
      answer: "text-[30px] font-bold leading-[38px]",
      title: "text-[22px] font-semibold leading-[30px]",
      heading: "text-[17px] font-semibold leading-[24px]",
      body: "text-[16px] leading-[24px]",
      label: "text-[14px] font-medium leading-[20px]",
      caption: "text-[13px] leading-[18px]",
    },
    tone: {
      default: "text-foreground",
      muted: "text-muted-foreground",
      primary: "text-primary",
      destructive: "text-destructive",
      warning: "text-warning",
      onPrimary: "text-primary-foreground",
    },
  },
});

export type TextProps = NativeProps & VariantProps<typeof textClasses>;

/** Captions are grey unless given a tone. */
export function Text({
  variant = "body",
  tone,
  className,
  style,
  ...rest
}: TextProps): ReactElement {
  const classes = textClasses({
    variant,
    tone: tone ?? (variant === "caption" ? "muted" : "default"),
  });
  return (
    <NativeText
      className={cn(classes, className)}
      style={[{ fontVariant: ["tabular-nums"] }, style]}
      {...rest}
    />
  );
}
