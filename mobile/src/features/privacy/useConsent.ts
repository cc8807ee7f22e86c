import { useAppDispatch, useAppSelector } from "@/redux/hooks";
import { useServiceInfoQuery } from "@/redux/service.api";
import { settingsChanged } from "@/redux/settings.slice";

interface Consent {
  needed: boolean;
  /** False too while the server has yet to say whether it has a notice. */
  mayCollect: boolean;
  agree(): void;
}

/** Asked once a device, and again if the policy's address changes. A demo asks only if it has one. */
export function useConsent(): Consent {
  const { data: service, isLoading } = useServiceInfoQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const agreedPolicy = useAppSelector((state) => state.settings.agreedPolicy);
  const dispatch = useAppDispatch();
  const policy = service?.privacyUrl ?? "";
  const needed = (service?.mode === "live" || policy !== "") && agreedPolicy !== policy;
  return {
    needed,
    mayCollect: !needed && !isLoading,
    agree: () => void dispatch(settingsChanged({ agreedPolicy: policy })),
  };
}
