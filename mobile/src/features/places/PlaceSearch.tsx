import type { Point } from "@hotel-invest/common";
import { MAX_ADDRESS_LENGTH, type PlaceMatch } from "@hotel-invest/common/geo";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState, type ReactElement, type Ref } from "react";
import { Keyboard, ScrollView, View, type TextInput } from "react-native";
import { cn, Notice, SearchField, Text, useDebounced, useErrorMessage } from "@/components/ui";
import { useStrings } from "@/i18n";
import { MatchRow } from "./MatchRow";
import { usePlaceMatchesQuery } from "./places.api";
import { placeStrings } from "./places.strings";

interface PlaceSearchProps {
  onPick(match: PlaceMatch): void;
  label?: string;
  /** Looks only in this city, unless the text names another. */
  cityCode?: string;
  /** Matches in this point's city come first. */
  near?: Point | null;
  /** For a field over a map. */
  floating?: boolean;
  ref?: Ref<TextInput>;
}

/** A search field, with its matches below it while there is text in it. */
export function PlaceSearch({
  onPick,
  label,
  cityCode,
  near,
  floating,
  ref,
}: PlaceSearchProps): ReactElement {
  const strings = useStrings(placeStrings);
  const errorMessage = useErrorMessage();
  const [text, setText] = useState("");
  const typed = [...text.trim()].slice(0, MAX_ADDRESS_LENGTH).join("");
  const address = useDebounced(typed);
  const search = usePlaceMatchesQuery(
    address
      ? { address, cityCode, near: near ? { lat: near.lat, lng: near.lng } : undefined }
      : skipToken,
  );
  const { items: matches, notice } = search.currentData ?? {};
  const isCurrent = address === typed && !search.isFetching;

  function pick(match: PlaceMatch): void {
    setText("");
    Keyboard.dismiss();
    onPick(match);
  }

  function results(): ReactElement | ReactElement[] {
    if (search.error && isCurrent) {
      const action = { label: strings.retry, onPress: () => void search.refetch() };
      return <Notice tone="destructive" message={errorMessage(search.error)} action={action} />;
    }
    if (!matches || (matches.length === 0 && !notice)) {
      return (
        <Text variant="label" tone="muted" role="status" className="p-4 font-normal">
          {isCurrent ? strings.noMatch : strings.searching}
        </Text>
      );
    }
    return matches.map((match, at) => (
      <MatchRow key={at} match={match} onPress={() => pick(match)} />
    ));
  }

  return (
    <View className="shrink gap-2">
      <SearchField
        ref={ref}
        label={label ?? strings.search}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => isCurrent && matches?.[0] && pick(matches[0])}
        className={cn(floating && "rounded-full border-border bg-card shadow-md")}
      />
      {typed !== "" && (
        <View
          className={cn(
            "max-h-80 shrink overflow-hidden rounded-lg border border-border bg-card",
            floating && "shadow-md",
          )}
        >
          <ScrollView
            aria-label={strings.matches}
            keyboardShouldPersistTaps="handled"
            nestedScrollEnabled
          >
            {notice && (
              <Text variant="label" role="status" className="p-4 font-normal">
                {notice.message}
              </Text>
            )}
            {results()}
          </ScrollView>
        </View>
      )}
    </View>
  );
}
