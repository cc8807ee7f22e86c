import { renderHook } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { usePickPhotos } from "./usePickPhotos";

jest.mock("@/i18n", () => ({ defineStrings: ({ en }) => en, useStrings: (strings) => strings }));
jest.mock("expo-image-picker", () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchImageLibraryAsync: jest.fn(),
}));

test("on Android a large HEIC is taken, since the picker hands over a small JPEG of it", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const jpeg = new File(Paths.cache, "picked.jpeg");
  jpeg.write(new Uint8Array(100));
  const asset = { uri: jpeg.uri, width: 40, height: 20, mimeType: "image/heic", fileSize: 12e6 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [asset] });

  expect(await renderHook(usePickPhotos).result.current(1)).toEqual({ uris: [jpeg.uri] });
});
