import { isRoughMatch } from "@hotel-invest/common/geo";
import type { RadiusKm } from "@hotel-invest/common/report";
import { router, useFocusEffect } from "expo-router";
import { useRoute } from "expo-router/react-navigation";
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { Keyboard, useWindowDimensions, View, type TextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CHINA, MapView } from "@/components/map";
import { cn, IconButton, Notice, OfflineBanner, toast } from "@/components/ui";
import { LocateButton, PlaceSearch, placeStrings, useLocate, usePinFocus } from "@/features/places";
import { useConsent } from "@/features/privacy/useConsent";
import { useStrings } from "@/i18n";
import { goBack } from "@/services/navigation";
import { ROUTES } from "@/services/routes";
import { evaluateStrings } from "./evaluate.strings";
import { SitePanel } from "./SitePanel";
import { movedTo, useSite, type Site } from "./useSite";

const USUAL_RADIUS_KM = 3;
const SEARCH_BAR_HEIGHT = 60;
/** From this width the panel stands beside the circle, and takes no room from it. */
const SIDE_PANEL_FROM = 1100;

export function EvaluateScreen(): ReactElement {
  const strings = useStrings(evaluateStrings);
  const words = useStrings(placeStrings);
  const { top, bottom } = useSafeAreaInsets();
  // From a listing or a city report it opens over that screen, and has no tab bar.
  const isTab = useRoute().name === "evaluate";
  const isWide = useWindowDimensions().width >= SIDE_PANEL_FROM;
  const [site, setSite] = useSite();
  const [radiusKm, setRadiusKm] = useState<RadiusKm>(USUAL_RADIUS_KM);
  const [panelHeight, setPanelHeight] = useState(0);
  const [folded, setFolded] = useState(false);
  const view = usePinFocus(site, radiusKm);
  const { locate, locating, failed } = useLocate();
  const search = useRef<TextInput>(null);

  function jump(next: Site): void {
    view.jumpTo(next);
    setSite(next);
    setFolded(false);
  }

  // People often stand in the building, so start there, unless they have chosen a site meanwhile.
  const startAt = useEffectEvent((point: Site | null) => point && !site && jump(point));
  const start = useEffectEvent(() => !site && void locate().then(startAt));
  const { mayCollect } = useConsent();
  useEffect(() => void (mayCollect && start()), [mayCollect]);
  // Another screen may have handed over a site, which Run must then be in view for.
  useFocusEffect(useCallback(() => setFolded(false), []));

  async function goToDevice(): Promise<void> {
    const point = await locate();
    if (point) jump(point);
    else if (site) toast(words.noLocation);
  }

  const searchInstead = { label: strings.searchInstead, onPress: () => search.current?.focus() };
  const guidance = failed ? (
    <Notice message={strings.noLocation} action={searchInstead} />
  ) : (
    locating && <Notice message={strings.locating} action={searchInstead} />
  );

  return (
    <View className="flex-1 justify-end bg-background">
      <MapView
        label={words.map}
        className="absolute inset-0"
        focus={view.focus ?? CHINA}
        pin={site}
        radiusKm={radiusKm}
        inset={{ top: top + SEARCH_BAR_HEIGHT, bottom: isWide ? 0 : panelHeight }}
        onPressMap={(point) => {
          Keyboard.dismiss();
          view.follow(point);
          setSite(movedTo(site, point));
        }}
      />
      <View className="absolute right-3 gap-2" style={{ bottom: panelHeight + 12 }}>
        <IconButton
          floating
          icon="document-text-outline"
          label={strings.savedReports}
          onPress={() => router.push(ROUTES.reports)}
        />
        <LocateButton locating={locating} onPress={() => void goToDevice()} />
      </View>
      <View
        className={cn(
          "max-h-[62%] rounded-t-2xl border-t border-border bg-card shadow-lg",
          isWide ? "mr-3 w-[360px] self-end border-x" : "w-full max-w-content self-center",
        )}
        style={{ paddingBottom: isTab ? 0 : bottom }}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        <SitePanel
          site={site}
          radiusKm={radiusKm}
          guidance={guidance}
          folded={folded}
          onFold={setFolded}
          onRadius={(km) => {
            setRadiusKm(km);
            if (site) view.jumpTo(site);
          }}
          onConfirm={() => site && setSite({ ...site, rough: false })}
        />
      </View>
      <View className="absolute top-0 w-full max-w-content self-center" style={{ paddingTop: top }}>
        <OfflineBanner />
        <View className="flex-row items-start gap-2 px-3 pt-3">
          {!isTab && (
            <IconButton floating icon="chevron-back" label={strings.back} onPress={goBack} />
          )}
          <View className="flex-1">
            <PlaceSearch
              floating
              ref={search}
              near={site}
              onPick={(match) =>
                jump({
                  lat: match.lat,
                  lng: match.lng,
                  label: match.name,
                  rough: isRoughMatch(match),
                })
              }
            />
          </View>
        </View>
      </View>
    </View>
  );
}
