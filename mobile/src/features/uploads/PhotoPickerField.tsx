import { MAX_PHOTOS, thumbnailUrl } from "@hotel-invest/common/uploads";
import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { Field, Icon, Photo, Text, Touchable, useField, type Bound } from "@/components/ui";
import { useStrings } from "@/i18n";
import { uploadStrings } from "./uploads.strings";
import { usePickPhotos } from "./usePickPhotos";

export const isLocalPhoto = (url: string): boolean => !url.startsWith("/");

const TILE = "h-[104px] w-[104px] rounded-lg";

/** Holds a list of uploaded photos' URLs and of local files, which the form uploads on saving. */
export function PhotoPickerField<Values extends FieldValues, Output>({
  label,
  hint,
  ...bound
}: Bound<Values, Output> & { label: string; hint?: string }): ReactElement {
  const strings = useStrings(uploadStrings);
  const pickPhotos = usePickPhotos();
  const { value, onChange, error } = useField(bound);
  const [problem, setProblem] = useState<string>();
  const urls: string[] = value;

  async function add(): Promise<void> {
    const picked = await pickPhotos(MAX_PHOTOS - urls.length);
    setProblem(picked.problem);
    onChange([...new Set([...urls, ...picked.uris])]);
  }
  function remove(url: string): void {
    setProblem(undefined);
    onChange(urls.filter((other) => other !== url));
  }

  return (
    <Field
      label={label}
      hint={hint ?? strings.hint(urls.length, MAX_PHOTOS)}
      error={problem ?? error}
    >
      <View className="flex-row flex-wrap gap-2">
        {urls.map((url, index) => (
          <View key={url}>
            <Photo
              url={isLocalPhoto(url) ? url : thumbnailUrl(url)}
              label={strings.photo(index + 1)}
              className={TILE}
            />
            <Touchable
              aria-label={strings.remove(index + 1)}
              className="absolute right-0 top-0 h-11 w-11 items-end p-1"
              onPress={() => remove(url)}
            >
              <View className="rounded-full bg-scrim/70 p-1">
                <Icon name="close" size={16} color="scrim-foreground" />
              </View>
            </Touchable>
          </View>
        ))}
        {urls.length < MAX_PHOTOS && (
          <Touchable className={`${TILE} items-center justify-center gap-1 bg-muted`} onPress={add}>
            <Icon name="camera-outline" size={26} color="muted-foreground" />
            <Text variant="caption">{strings.add}</Text>
          </Touchable>
        )}
      </View>
    </Field>
  );
}
