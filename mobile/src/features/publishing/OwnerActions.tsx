import { ownerMayMove, type Listing, type OwnerStatus } from "@hotel-invest/common/listings";
import { router } from "expo-router";
import type { ReactElement } from "react";
import {
  ActionRow,
  toast,
  useConfirmedAction,
  useErrorMessage,
  type Action,
} from "@/components/ui";
import { useDeleteListingMutation, useMoveListingMutation } from "@/features/listings/listings.api";
import { listingStrings } from "@/features/listings/listings.strings";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { publishingStrings } from "./publishing.strings";

type Outcome = Promise<{ error?: unknown }>;

/** What an owner can do with a listing in its present status. */
export function OwnerActions({ listing: { id, status } }: { listing: Listing }): ReactElement {
  const strings = useStrings(publishingStrings);
  const { edit } = useStrings(listingStrings);
  const errorMessage = useErrorMessage();
  const confirmed = useConfirmedAction();
  const [moveListing] = useMoveListingMutation();
  const [deleteListing] = useDeleteListingMutation();

  const move = (to: OwnerStatus): Outcome => moveListing({ id, status: to });
  const afterAsking = (verb: "withdraw" | "close" | "delete", act: () => Outcome): Action => {
    const question = { title: strings[`${verb}Title`], message: strings[`${verb}Message`] };
    return confirmed({ ...question, confirmLabel: strings[verb] }, act);
  };

  async function resubmit(): Promise<void> {
    const { error } = await move("pending");
    if (error) toast(errorMessage(error));
  }

  const actions = [
    status !== "closed" && {
      label: edit,
      onPress: () => router.push({ pathname: ROUTES.publish, params: { id } }),
    },
    status === "withdrawn"
      ? { label: strings.resubmit, onPress: resubmit }
      : ownerMayMove(status, "withdrawn") && afterAsking("withdraw", () => move("withdrawn")),
    ownerMayMove(status, "closed") && afterAsking("close", () => move("closed")),
    afterAsking("delete", () => deleteListing(id)),
  ];
  return <ActionRow actions={actions} />;
}
