import type { MemoLink } from "@hotel-invest/common/memo-links";
import { useState } from "react";
import type { Action, IconName } from "@/components/ui";
import { useStrings } from "@/i18n";
import { absoluteUrl } from "@/services/config";
import { copyText } from "./clipboard";
import { shareStrings } from "./share.strings";

const ICONS = {
  copy: "copy-outline",
  copied: "checkmark",
  notCopied: "alert-circle-outline",
} as const;

/** A button that says for itself how it went, since the sheet would cover a toast. */
export function useCopyLink({ url }: MemoLink): Action & { icon: IconName } {
  const [state, setState] = useState<keyof typeof ICONS>("copy");
  return {
    icon: ICONS[state],
    label: useStrings(shareStrings)[state],
    onPress: async () => setState((await copyText(absoluteUrl(url))) ? "copied" : "notCopied"),
  };
}
