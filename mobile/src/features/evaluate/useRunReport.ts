import type { ReportRequest } from "@hotel-invest/common/report";
import { router, useNavigation } from "expo-router";
import { useRef, useState } from "react";
import { useLanguage } from "@/i18n";
import { useSignedIn } from "@/redux/hooks";
import { failureOf, type ApiFailure } from "@/services/failure";
import { openSignIn } from "@/services/navigation";
import { ROUTES } from "@/services/routes";
import { useBuyReport } from "./useBuyReport";

/** The client has already opened Sign-in or Membership for these. */
const GATED = [401, 402];

interface Runner {
  run(): Promise<void>;
  running: boolean;
  /** Why this very request last failed. */
  failure: ApiFailure | null;
}

/**
 * An empty balance is left to the server's 402, since a balance can be empty because this very
 * request was paid for and its reply was lost.
 */
export function useRunReport(request: ReportRequest | null, onDone?: () => void): Runner {
  const signedIn = useSignedIn();
  const language = useLanguage();
  const navigation = useNavigation();
  const buyReport = useBuyReport();
  const [running, setRunning] = useState(false);
  const [failed, setFailed] = useState<{ body: string; failure: ApiFailure }>();
  // State alone would let two taps in one frame both through.
  const isBusy = useRef(false);
  const body = JSON.stringify(request);

  async function send(asked: ReportRequest): Promise<void> {
    const id = (await buyReport(asked))?.id;
    if (!id) return;
    onDone?.();
    // Going back from a report that was run again must not offer to run it once more.
    if (navigation.isFocused()) router[asked.previousId ? "replace" : "push"](ROUTES.report(id));
  }

  async function run(): Promise<void> {
    // Signing in only returns here, because nothing is paid for without a tap.
    if (!signedIn) return openSignIn();
    if (!request || isBusy.current) return;
    isBusy.current = true;
    setRunning(true);
    setFailed(undefined);
    await send(request).catch((error: unknown) => {
      const failure = failureOf(error, language);
      if (!GATED.includes(failure.status)) setFailed({ body, failure });
    });
    isBusy.current = false;
    setRunning(false);
  }

  return { run, running, failure: failed?.body === body ? failed.failure : null };
}
