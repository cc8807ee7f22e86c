import type { BlockPeriod, Publication } from "@hotel-invest/common/market";
import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from "@mui/material";
import type { ReactElement } from "react";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { useAction } from "../../parts/use-action.ts";
import { words } from "./publishing.strings.ts";

export interface Action {
  kind: "publish" | "withdraw" | "restate";
  body: Publication | BlockPeriod;
  /** The periods that it is about, and the hotels. */
  when: string;
  who: string;
}

const DONE = { publish: words.published, withdraw: words.withdrawn, restate: words.restated };

export function ConfirmAction({
  action,
  onClose,
}: {
  action: Action;
  onClose(): void;
}): ReactElement {
  const say = useWording();
  const { kind, body, when, who } = action;
  const call = useAction(() => api(`/admin/publishing/${kind}`, { body }), DONE[kind]);
  return (
    <Dialog open onClose={onClose} maxWidth="sm" fullWidth>
      <DialogTitle>{`${say(words[kind])} ${when}`}</DialogTitle>
      <DialogContent>
        <DialogContentText sx={{ mb: 2 }}>{who}</DialogContentText>
        <Alert severity={kind === "restate" ? "warning" : "info"}>
          {say(words[`${kind}Text`])}
        </Alert>
      </DialogContent>
      <DialogActions sx={{ px: 3, pb: 2 }}>
        <Button onClick={onClose}>{say(words.cancel)}</Button>
        <Button
          variant="contained"
          color={kind === "publish" ? "primary" : "error"}
          loading={call.isPending}
          onClick={() => call.mutate(undefined, { onSuccess: onClose })}
        >
          {say(words[kind])}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
