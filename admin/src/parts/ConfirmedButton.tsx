import type { Wording } from "@hotel-invest/common";
import { Button } from "@mui/material";
import { useState, type ReactElement } from "react";
import { Confirm } from "react-admin";
import { api } from "../api.ts";
import { useWording } from "../language.ts";
import { useAction } from "./use-action.ts";

type ConfirmedButtonProps = Record<"label" | "warning" | "done", Wording> & { path: string };

/** Asks first, then posts to `path`. */
export function ConfirmedButton({
  label,
  warning,
  done,
  path,
}: ConfirmedButtonProps): ReactElement {
  const say = useWording();
  const [asking, setAsking] = useState(false);
  const action = useAction(() => api(path, { method: "POST" }), done);
  return (
    <>
      <Button color="error" onClick={() => setAsking(true)}>
        {say(label)}
      </Button>
      <Confirm
        isOpen={asking}
        loading={action.isPending}
        title={say(label)}
        content={say(warning)}
        cancel={say({ en: "Keep it", zh: "保留" })}
        onConfirm={() => action.mutate(undefined, { onSettled: () => setAsking(false) })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
