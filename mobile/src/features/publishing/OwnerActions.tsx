import { ownerMayMove, type Listing, type OwnerStatus } from "@hotel-invest/common/listings";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { confirm, toast, useErrorMessage } from "@/components/ui";
import { useDeleteListingMutation, useMoveListingMutation } from "@/features/listings/listings.api";
import { listingStrings } from "@/features/listings/listings.strings";
import { useStrings } from "@/i18n";
import { ActionRow } from "./ActionRow";
import { publishingStrings } from "./publishing.strings";

/** What an owner can do with a listing in its present status. */
export function OwnerActions({ listing: { id, status } }: { listing: Listing }): ReactElement {
  const strings = useStrings(publishingStrings);
  const { edit } = useStrings(listingStrings);
  const errorMessage = useErrorMessage();
  const [moveListing] = useMoveListingMutation();
  const [deleteListing] = useDeleteListingMutation();

  const move = (to: OwnerStatus): Promise<unknown> => moveListing({ id, status: to }).unwrap();
  const showFailure = (error: unknown): void => toast(errorMessage(error));
  const afterAsking = (verb: "withdraw" | "close" | "delete", act: () => Promise<unknown>) => ({
    label: strings[verb],
    async onPress(): Promise<void> {
      const question = { title: strings[`${verb}Title`], message: strings[`${verb}Message`] };
      const agreed = await confirm({ ...question, confirmLabel: strings[verb], destructive: true });
      if (agreed) await act().catch(showFailure);
    },
  });

  const actions = [
    status !== "closed" && {
      label: edit,
      onPress: () => router.push({ pathname: "/publish", params: { id } }),
    },
    status === "withdrawn"
      ? { label: strings.resubmit, onPress: () => move("pending").catch(showFailure) }
      : ownerMayMove(status, "withdrawn") && afterAsking("withdraw", () => move("withdrawn")),
    ownerMayMove(status, "closed") && afterAsking("close", () => move("closed")),
    afterAsking("delete", () => deleteListing(id).unwrap()),
  ];
  return <ActionRow actions={actions} />;
}
