import type { Purchase } from "@hotel-invest/common/accounts";
import type { ReactNode } from "react";
import { useRecordContext } from "react-admin";
import { useWording } from "../../language.ts";
import { ConfirmedButton } from "../../parts/ConfirmedButton.tsx";

const REVOKE = { en: "Revoke", zh: "收回" };
const REVOKED = { en: "Revoked", zh: "已收回" };

export function RevokeButton(): ReactNode {
  const [purchase, say] = [useRecordContext<Purchase>(), useWording()];
  if (purchase?.revokedAt) return say(REVOKED);
  return (
    <ConfirmedButton
      label={REVOKE}
      done={REVOKED}
      path={`/admin/purchases/${purchase?.id}/revoke`}
      warning={{
        en: "What it gave is taken back, except credits already spent. Its reference can then be granted again. No money moves.",
        zh: "将收回这笔发放的权益（已使用的次数除外），其付款凭证可重新发放。此操作不会退款。",
      }}
    />
  );
}
