import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from "@hotel-invest/common/uploads";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerAsset,
} from "expo-image-picker";
import { Platform } from "react-native";
import { useStrings } from "@/i18n";
import { readLocalFile } from "@/services/files";
import { uploadStrings } from "./uploads.strings";

interface Picked {
  /** Local files that the server will take. */
  uris: string[];
  /** Why any were left out. */
  problem?: string;
}

/** Android hands over a JPEG or PNG of its own making, but with the original's type and size. */
async function asHandedOver(asset: ImagePickerAsset): Promise<ImagePickerAsset> {
  if (Platform.OS !== "android" || !asset.width) return asset;
  return { ...asset, mimeType: undefined, fileSize: (await readLocalFile(asset.uri)).byteLength };
}

function faultOf(asset: ImagePickerAsset): "notAnImage" | "tooLarge" | undefined {
  const { width, height, fileSize = 0, mimeType = "image/jpeg" } = asset;
  if (width === 0 || !/^image\/(jpe?g|png|webp)$/.test(mimeType)) return "notAnImage";
  if (fileSize > MAX_PHOTO_BYTES || width * height > MAX_PHOTO_PIXELS) return "tooLarge";
  return undefined;
}

/** Opens the system's picker for at most `room` photos. */
export function usePickPhotos(): (room: number) => Promise<Picked> {
  const strings = useStrings(uploadStrings);
  return async (room) => {
    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: room > 1,
      selectionLimit: room,
      // Together these turn HEIC into JPEG.
      quality: 0.8,
      preferredAssetRepresentationMode: Representation.Compatible,
    }).catch(() => null);
    if (!result) return { uris: [], problem: strings.notAnImage };
    const assets = await Promise.all((result.assets ?? []).map(asHandedOver));
    const fault = assets.map(faultOf).find(Boolean);
    const usable = assets.filter((asset) => !faultOf(asset)).map(({ uri }) => uri);
    const overflow = usable.length > room ? strings.tooMany(room) : undefined;
    return { uris: usable.slice(0, room), problem: fault ? strings[fault] : overflow };
  };
}
