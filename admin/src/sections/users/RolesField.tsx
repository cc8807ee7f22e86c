import type { Account } from "@hotel-invest/common/accounts";
import { Chip, Stack } from "@mui/material";
import type { ReactElement } from "react";
import { useRecordContext, useTranslate } from "react-admin";

export function RolesField(): ReactElement {
  const translate = useTranslate();
  const account = useRecordContext<Account>();
  return (
    <Stack direction="row" spacing={0.5}>
      {account?.roles.map((role) => (
        <Chip key={role} size="small" label={translate(`resources.users.roles.${role}`)} />
      ))}
      {account?.isOperator && (
        <Chip size="small" color="primary" label={translate("resources.users.roles.operator")} />
      )}
    </Stack>
  );
}
