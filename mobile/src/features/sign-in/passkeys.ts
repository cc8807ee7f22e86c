/** The two passkey ceremonies. Each resolves to null if the user or the platform backs out. */
import type { Passkey, Session } from "@hotel-invest/common/accounts";
import { useEffect, useState } from "react";
import type * as Library from "react-native-passkeys";
import { useServiceInfoQuery } from "@/redux/service.api";
import { http } from "@/services/http";

// The library throws on import where its native half is missing, as in Expo Go.
const library = (): Promise<typeof Library> => import("react-native-passkeys");

/** Whether both this device and the backend can use passkeys. */
export function usePasskeysOffered(): boolean {
  const { data: service } = useServiceInfoQuery(undefined);
  const [supported, setSupported] = useState(false);
  useEffect(() => {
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
