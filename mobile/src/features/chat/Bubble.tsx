import { thumbnailUrl } from "@hotel-invest/common/uploads";
import { useState, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import { cn, Photo, Sheet, Text, Touchable } from "@/components/ui";
import { isLocalPhoto } from "@/features/uploads/PhotoPickerField";
import { useStrings } from "@/i18n";
import { chatStrings } from "./chat.strings";
import type { Content } from "./useSending";

function ChatImage({ url }: { url: string }): ReactElement {
  const { image } = useStrings(chatStrings);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={image} onPress={() => setOpen(true)}>
        <Photo
          url={isLocalPhoto(url) ? url : thumbnailUrl(url)}
          label={image}
          className="h-44 w-44 rounded-lg border border-border"
        />
      </Touchable>
      <Sheet tall open={open} title={image} onClose={() => setOpen(false)}>
        <Photo url={url} label={image} fit="contain" className="flex-1" />
      </Sheet>
    </>
  );
}

/** Children go below it. */
export function Bubble({
  text,
  imageUrl,
  own,
  children,
}: PropsWithChildren<Content & { own: boolean }>): ReactElement {
  return (
    <View
      testID="message"
      className={cn(
        "max-w-[82%] gap-1 py-1.5",
        own ? "items-end self-end" : "items-start self-start",
      )}
    >
      {imageUrl ? <ChatImage url={imageUrl} /> : null}
      {text ? (
        <View className={cn("max-w-full rounded-lg px-3 py-2", own ? "bg-primary" : "bg-muted")}>
          <Text selectable tone={own ? "onPrimary" : "default"}>
            {text}
          </Text>
        </View>
      ) : null}
      {children}
    </View>
  );
}
