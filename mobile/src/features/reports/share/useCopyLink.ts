import type { MemoLink } from "@hotel-invest/common/memo-links";
import { toast } from "@/components/ui";
import { useStrings } from "@/i18n";
import { absoluteUrl } from "@/services/config";
import { copyText } from "./clipboard";
import { shareStrings } from "./share.strings";

export function useCopyLink(): (link: MemoLink) => Promise<void> {
  const { copied, notCopied } = useStrings(shareStrings);
  return async ({ url }) => toast((await copyText(absoluteUrl(url))) ? copied : notCopied);
}
