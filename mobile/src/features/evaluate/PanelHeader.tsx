import type { SiteCoverage } from "@hotel-invest/common/report";
import { useRef, type ReactElement } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { IconButton, Text } from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { evaluateStrings } from "./evaluate.strings";
import type { Site } from "./useSite";

const SWIPE_PX = 16;

interface PanelHeaderProps {
  site: Site | null;
  coverage?: SiteCoverage;
  folded: boolean;
  onFold(folded: boolean): void;
}

/** Names the site. A swipe down on it folds the panel, to leave the map for placing the pin. */
export function PanelHeader({ site, coverage, folded, onFold }: PanelHeaderProps): ReactElement {
  const strings = useStrings(evaluateStrings);
  const say = useWording();
  const touchedAt = useRef(0);
  const area = [coverage?.cityCode, coverage?.districtCode]
    .flatMap((code) => (code && coverage?.areaNames[code] ? say(coverage.areaNames[code]) : []))
    .join(" · ");

  function release({ nativeEvent }: GestureResponderEvent): void {
    const moved = nativeEvent.pageY - touchedAt.current;
    onFold(moved > SWIPE_PX);
  }

  return (
    <View
      className="pb-2.5 pl-4 pr-1 web:touch-none web:select-none"
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => void (touchedAt.current = nativeEvent.pageY)}
      onResponderRelease={release}
    >
      <View className="my-1.5 mr-3 h-1 w-9 self-center rounded-full bg-border" />
      <View className="flex-row">
        <View className="flex-1">
          <Text variant="heading" role="heading" numberOfLines={2}>
            {site ? (site.label ?? strings.droppedPin) : strings.title}
          </Text>
          <Text variant="caption" testID="site-position">
            {site
              ? [area, `${site.lat.toFixed(6)}, ${site.lng.toFixed(6)}`].filter(Boolean).join("  ")
              : strings.intro}
          </Text>
        </View>
        <IconButton
          icon={folded ? "chevron-up" : "chevron-down"}
          color="muted-foreground"
          label={folded ? strings.unfold : strings.fold}
          className="-mt-1"
          onPress={() => onFold(!folded)}
        />
      </View>
    </View>
  );
}
