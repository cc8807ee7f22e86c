import { Image, type ImageContentFit } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useKeptImage } from "@/redux/useKeptImage";
import { absoluteUrl } from "@/services/config";
import { cn } from "./cn";
import { Icon, type IconName } from "./Icon";

interface PhotoProps extends Pick<ViewProps, "className" | "style" | "testID"> {
  /** From the API, or a local file. Without one, the icon stands in. */
  url: string | null | undefined;
  label?: string;
  icon?: IconName;
  fit?: ImageContentFit;
}

/** Give it a size with `className`. */
export function Photo({
  url,
  label = "",
  icon = "image-outline",
  fit = "cover",
  className,
  ...rest
}: PhotoProps): ReactElement {
  const keptUri = useKeptImage(url);
  return (
    <View
      className={cn("items-center justify-center overflow-hidden bg-muted", className)}
      {...rest}
    >
      <Icon name={icon} size={28} color="muted-foreground" />
      {url ? (
        <Image
          source={keptUri ?? absoluteUrl(url)}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
