import { EVENT_STATUS_LABELS, type SalonEvent } from "@hotel-invest/common/events";
import type { ReactElement } from "react";
import { Button, confirm, toast, useErrorMessage } from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { useRequireSignIn } from "@/redux/gates";
import { useOnline } from "@/redux/hooks";
import { isToBeHeld } from "./EventCard";
import { useGiveUpSeatMutation, useTakeSeatMutation } from "./events.api";
import { eventStrings } from "./events.strings";
import { ReminderNote } from "./ReminderNote";

export function SeatActions({ event }: { event: SalonEvent }): ReactElement {
  const strings = useStrings(eventStrings);
  const say = useWording();
  const online = useOnline();
  const messageOf = useErrorMessage();
  const requireSignIn = useRequireSignIn();
  const [takeSeat, taking] = useTakeSeatMutation();
  const [giveUpSeat, givingUp] = useGiveUpSeatMutation();

  async function register(): Promise<void> {
    const { error } = await takeSeat(event.id);
    toast(error ? messageOf(error) : strings.seatTaken);
  }

  async function cancel(): Promise<void> {
    const question = {
      title: strings.cancelQuestion,
      confirmLabel: strings.giveUp,
      cancelLabel: strings.keep,
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    const { error } = await giveUpSeat(event.id);
    toast(error ? messageOf(error) : strings.seatGivenUp);
  }

  if (event.registered && isToBeHeld(event)) {
    return (
      <>
        <ReminderNote startsAt={event.startsAt} />
        <Button
          label={strings.cancel}
          variant="destructive"
          disabled={!online}
          loading={givingUp.isLoading}
          onPress={cancel}
        />
      </>
    );
  }
  if (event.status !== "upcoming")
    return <Button label={say(EVENT_STATUS_LABELS[event.status])} disabled />;
  return (
    <Button
      label={strings.register}
      disabled={!online}
      loading={taking.isLoading}
      onPress={() => requireSignIn(register)}
    />
  );
}
