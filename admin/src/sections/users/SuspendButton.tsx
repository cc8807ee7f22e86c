import type { Account } from "@hotel-invest/common/accounts";
import { Button } from "@mui/material";
import type { ReactElement } from "react";
import { useRecordContext } from "react-admin";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { useAction } from "../../parts/use-action.ts";

const SUSPEND = {
  label: { en: "Suspend account", zh: "停用账号" },
  done: {
    en: "Suspended: it can read, but can't send or add anything",
    zh: "已停用：仍可查看，但不能发送或新建任何内容",
  },
};
const LIFT = {
  label: { en: "Lift suspension", zh: "解除停用" },
  done: { en: "Suspension lifted", zh: "已解除停用" },
};

export function SuspendButton(): ReactElement {
  const account = useRecordContext<Account>();
  const { label, done } = account?.isSuspended ? LIFT : SUSPEND;
  const change = useAction(
    (suspended: boolean) =>
      api(`/admin/users/${account?.id}/suspension`, { method: "PUT", body: { suspended } }),
    done,
  );
  return (
    <Button
      variant="outlined"
      color="error"
      disabled={change.isPending}
      onClick={() => change.mutate(!account?.isSuspended)}
    >
      {useWording()(label)}
    </Button>
  );
}
