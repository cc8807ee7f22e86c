/** On Android expo-location asks only Google's services, which most phones in China lack. */
import { TurboModuleRegistry } from "react-native";
import type { Reading } from "./own-providers";

async function ask(enableHighAccuracy: boolean, timeout: number): Promise<Reading> {
  const { default: geolocation } = await import("@react-native-community/geolocation");
  geolocation.setRNConfiguration({ locationProvider: "android", skipPermissionRequests: true });
  return new Promise((resolve, reject) =>
    // Without a maximum age it hands back the last known position, however old.
    geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy,
      timeout,
      maximumAge: 10_000,
    }),
  );
}

/** Android's own two: satellites, and the network, which also works indoors. Expo Go has neither. */
export const askOwnProviders = (timeout: number): Promise<Reading>[] =>
  TurboModuleRegistry.get("RNCGeolocation") ? [ask(true, timeout), ask(false, timeout)] : [];
