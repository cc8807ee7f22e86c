import {
  LEDGER_REASON_NAMES,
  type Account,
  type AccountDetail,
  type LedgerEntry,
} from "@hotel-invest/common/accounts";
import { Card, Stack, Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import {
  DataTable,
  Labeled,
  RecordContextProvider,
  ReferenceManyField,
  Show,
  TextField,
  TopToolbar,
  useRecordContext,
  useTranslate,
} from "react-admin";
import { useWording } from "../../language.ts";
import { PageControls } from "../../parts/PageControls.tsx";
import { ProductName } from "../../parts/ProductName.tsx";
import { TimeField } from "../../parts/TimeField.tsx";
import { GrantButton } from "./GrantButton.tsx";
import { RevokeButton } from "./RevokeButton.tsx";
import { RolesField } from "./RolesField.tsx";
import { SuspendButton } from "./SuspendButton.tsx";

function Summary(): ReactElement {
  const translate = useTranslate();
  // Until the account has loaded, the record is its row from the list.
  const account = useRecordContext<Account & Partial<AccountDetail>>();
  const passes = account?.entitlements?.items.filter(({ kind }) => kind !== "queryCredit") ?? [];
  return (
    <Card sx={{ p: 2, display: "flex", flexWrap: "wrap", gap: "16px 48px", typography: "body2" }}>
      <Labeled label="resources.users.fields.contact">
        <TextField source={account?.phone ? "phone" : "email"} />
      </Labeled>
      <Labeled label="resources.users.fields.roles">
        <RolesField />
      </Labeled>
      <Labeled>
        <TimeField source="createdAt" />
      </Labeled>
      <Labeled>
        <TextField source="creditsLeft" />
      </Labeled>
      {passes.map((pass) => (
        <RecordContextProvider key={pass.kind + pass.scope} value={pass}>
          <Labeled label={translate(`resources.users.passes.${pass.kind}`)}>
            {pass.scope ? <TextField source="scope" /> : <TimeField source="expiresAt" />}
          </Labeled>
        </RecordContextProvider>
      ))}
    </Card>
  );
}

/** The user's rows of another resource. `children` are its columns. */
function History({ resource, children }: { resource: string; children: ReactNode }): ReactElement {
  const translate = useTranslate();
  return (
    <Card component="section">
      <Typography variant="h6" component="h2" sx={{ p: 2, pb: 0 }}>
        {translate(`resources.${resource}.name`)}
      </Typography>
      <ReferenceManyField
        reference={resource}
        target="userId"
        perPage={10}
        pagination={<PageControls />}
        empty={
          <Typography color="textSecondary" sx={{ p: 2 }}>
            {translate("resources.users.noRows")}
          </Typography>
        }
      >
        <DataTable rowClick={false}>{children}</DataTable>
      </ReferenceManyField>
    </Card>
  );
}

export function UserPage(): ReactElement {
  const say = useWording();
  return (
    <Show
      component="div"
      actions={
        <TopToolbar>
          <SuspendButton />
          <GrantButton />
        </TopToolbar>
      }
    >
      <Stack spacing={2}>
        <Summary />
        <History resource="purchases">
          <DataTable.Col source="createdAt" field={TimeField} />
          <DataTable.Col source="productId" field={ProductName} />
          <DataTable.Col source="quantity" align="right" />
          <DataTable.Col source="scope" />
          <DataTable.Col source="reference" />
          <DataTable.Col label={say({ en: "Status", zh: "状态" })}>
            <RevokeButton />
          </DataTable.Col>
        </History>
        <History resource="ledger">
          <DataTable.Col source="createdAt" field={TimeField} />
          <DataTable.Col<LedgerEntry>
            source="reason"
            render={({ reason }) => say(LEDGER_REASON_NAMES[reason])}
          />
          <DataTable.NumberCol source="change" options={{ signDisplay: "always" }} />
        </History>
      </Stack>
    </Show>
  );
}
