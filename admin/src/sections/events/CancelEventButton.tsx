import type { SalonEvent } from "@hotel-invest/common/events";
import { Button } from "@mui/material";
import { useState, type ReactNode } from "react";
import { Confirm, useRecordContext } from "react-admin";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { useAction } from "../../parts/use-action.ts";

const CANCEL_EVENT = { en: "Cancel the event", zh: "取消活动" };
const CANCELLED = { en: "The event is cancelled", zh: "活动已取消" };

export function CancelEventButton(): ReactNode {
  const event = useRecordContext<SalonEvent>();
  const say = useWording();
  const [asking, setAsking] = useState(false);
  const cancel = useAction(
    () => api(`/admin/events/${event?.id}/cancel`, { method: "POST" }),
    CANCELLED,
  );
  if (event?.status === "cancelled") return say(CANCELLED);
  if (!event?.id || event.status === "ended") return null;
  return (
    <>
      <Button color="error" onClick={() => setAsking(true)}>
        {say(CANCEL_EVENT)}
      </Button>
      <Confirm
        isOpen={asking}
        loading={cancel.isPending}
        title={say(CANCEL_EVENT)}
        content={say({
          en: "Everyone who registered gets a notice in the app. This can't be undone.",
          zh: "所有已报名的用户都会在应用内收到通知，此操作无法撤销。",
        })}
        cancel={say({ en: "Keep it", zh: "保留" })}
        onConfirm={() => cancel.mutate(undefined, { onSettled: () => setAsking(false) })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
