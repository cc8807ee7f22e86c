import { useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Photo } from "@/components/ui";
import { useStrings } from "@/i18n";
import { listingStrings } from "./listings.strings";
import { PhotoCaption } from "./PhotoCaption";

/** Photos to swipe through. */
export function Gallery({ urls, caption }: { urls: string[]; caption: string }): ReactElement {
  const { photoOf } = useStrings(listingStrings);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  return (
    <View
      className="aspect-[3/2] overflow-hidden rounded-lg bg-muted"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, index) => (
          <Photo
            key={url}
            url={url}
            label={photoOf(index + 1, urls.length)}
            style={{ width, height: (width * 2) / 3 }}
          />
        ))}
      </ScrollView>
      <PhotoCaption start={caption} end={`${Math.min(shown + 1, urls.length)} / ${urls.length}`} />
    </View>
  );
}
