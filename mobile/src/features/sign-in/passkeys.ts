/** The two passkey ceremonies. Each resolves to null if the user or the platform backs out. */
import type { Passkey, Session } from "@hotel-invest/common/accounts";
import { requireOptionalNativeModule } from "expo";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import type * as Library from "react-native-passkeys";
import { useServiceInfoQuery } from "@/redux/service.api";
import { http } from "@/services/http";

// Where its native half is missing, as in Expo Go, importing the library ends the app.
const isLinked = (): boolean =>
  Platform.OS === "web" || requireOptionalNativeModule("ReactNativePasskeys") !== null;
const library = (): Promise<typeof Library> => import("react-native-passkeys");

/** Whether both this device and the backend can use passkeys. */
export function usePasskeysOffered(): boolean {
  const { data: service } = useServiceInfoQuery(undefined);
  const [supported, setSupported] = useState(false);
  useEffect(() => {
    if (!isLinked()) return;
    library()
      .then(({ isSupported }) => isSupported())
      .then(setSupported, () => setSupported(false));
  }, []);
  return supported && service?.signIn.passkey === true;
}

export async function signInWithPasskey(): Promise<Session | null> {
  const { data: options } =
    await http.post<Parameters<typeof Library.get>[0]>("/auth/passkey/challenge");
  const credential = await (await library()).get(options).catch(() => null);
  return credential && (await http.post<Session>("/auth/passkey/verify", { credential })).data;
}

export async function enrolPasskey(name: string): Promise<Passkey | null> {
  const { data: options } =
    await http.post<Parameters<typeof Library.create>[0]>("/me/passkeys/challenge");
  const credential = await (await library()).create(options).catch(() => null);
  return credential && (await http.post<Passkey>("/me/passkeys", { name, credential })).data;
}
