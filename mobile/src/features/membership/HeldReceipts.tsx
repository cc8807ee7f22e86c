import type { ReactElement } from "react";
import { Notice } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useAppDispatch, useAppSelector } from "@/redux/hooks";
import { receiptReleased } from "@/redux/receipts.slice";
import { membershipStrings } from "./membership.strings";
import { selectOwnReceipts } from "./receipts.saga";

/** What was paid for and is not granted yet. */
export function HeldReceipts(): ReactElement[] {
  const strings = useStrings(membershipStrings);
  const dispatch = useAppDispatch();
  return useAppSelector(selectOwnReceipts).map(({ receipt, refusal, unspent }) =>
    refusal && !unspent ? (
      <Notice
        key={receipt}
        tone="destructive"
        title={strings.refusedTitle}
        message={refusal}
        action={{ label: strings.dismiss, onPress: () => dispatch(receiptReleased(receipt)) }}
      />
    ) : (
      <Notice key={receipt} tone="warning" message={unspent ? strings.unspent : strings.waiting} />
    ),
  );
}
