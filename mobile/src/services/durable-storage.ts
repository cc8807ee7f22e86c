import AsyncStorage from "@react-native-async-storage/async-storage";
import type { WebStorage } from "redux-persist";
import { offlineCache } from "./offline-cache";

/** For what must not be lost. When the disk is full, cached lists make way for it. */
export const durableStorage: WebStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(async () => {
      await offlineCache.clear();
      await AsyncStorage.setItem(key, value);
    }),
};
