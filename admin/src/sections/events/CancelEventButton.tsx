import type { SalonEvent } from "@hotel-invest/common/events";
import type { ReactNode } from "react";
import { useRecordContext } from "react-admin";
import { useWording } from "../../language.ts";
import { ConfirmedButton } from "../../parts/ConfirmedButton.tsx";

const CANCEL_EVENT = { en: "Cancel the event", zh: "取消活动" };
const CANCELLED = { en: "The event is cancelled", zh: "活动已取消" };

export function CancelEventButton(): ReactNode {
  const event = useRecordContext<SalonEvent>();
  const say = useWording();
  if (event?.status === "cancelled") return say(CANCELLED);
  if (!event?.id || event.status === "ended") return null;
  return (
    <ConfirmedButton
      label={CANCEL_EVENT}
      done={CANCELLED}
      path={`/admin/events/${event.id}/cancel`}
      warning={{
        en: "Everyone who registered gets a notice in the app. This can't be undone.",
        zh: "所有已报名的用户都会在应用内收到通知，此操作无法撤销。",
      }}
    />
  );
}
