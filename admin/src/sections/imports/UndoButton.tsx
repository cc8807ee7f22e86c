import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { type HttpError, useRefresh } from "react-admin";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { words } from "./imports.strings.ts";

export function UndoButton({ importId }: { importId: number }): ReactElement {
  const say = useWording();
  const refresh = useRefresh();
  const [asking, setAsking] = useState(false);
  const undo = useMutation<unknown, HttpError, { restate: boolean }>({
    mutationFn: (body) => api(`/admin/imports/${importId}/undo`, { body }),
    onSuccess: close,
  });
  const restate = undo.error?.body?.code === "needs_restate";

  function close(): void {
    setAsking(false);
    undo.reset();
    refresh();
  }

  return (
    <>
      <Button size="small" onClick={() => setAsking(true)}>
        {say(words.undo)}
      </Button>
      <Dialog open={asking} onClose={close}>
        <DialogTitle>{say(words.undoTitle)}</DialogTitle>
        <DialogContent>
          <DialogContentText>{say(words.undoText)}</DialogContentText>
          {undo.error && (
            <Alert severity={restate ? "warning" : "error"} sx={{ mt: 2 }}>
              {restate ? say(words.undoRestates) : undo.error.message}
            </Alert>
          )}
        </DialogContent>
        <DialogActions>
          <Button onClick={close}>{say(words.cancel)}</Button>
          <Button
            color="error"
            variant="contained"
            loading={undo.isPending}
            onClick={() => undo.mutate({ restate })}
          >
            {say(restate ? words.switches.restate : words.undo)}
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
