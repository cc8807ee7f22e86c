import type { Account } from "@hotel-invest/common/accounts";
import PeopleOutlined from "@mui/icons-material/PeopleOutlined";
import type { ReactElement } from "react";
import { DataTable, List, SearchInput, useTranslate } from "react-admin";
import { TimeField } from "../../parts/TimeField.tsx";
import type { ConsoleSection } from "../../section.ts";
import { RolesField } from "./RolesField.tsx";
import { UserPage } from "./UserPage.tsx";
import { usersStrings } from "./users.strings.ts";

function UserList(): ReactElement {
  const placeholder = useTranslate()("resources.users.search");
  return (
    <List filters={[<SearchInput key="q" source="q" placeholder={placeholder} alwaysOn />]}>
      <DataTable rowClick="show">
        <DataTable.Col source="displayName" />
        <DataTable.Col<Account> source="contact" render={({ phone, email }) => phone ?? email} />
        <DataTable.Col source="roles" field={RolesField} />
        <DataTable.Col source="creditsLeft" align="right" />
        <DataTable.Col source="createdAt" field={TimeField} />
      </DataTable>
    </List>
  );
}

export const usersSection: ConsoleSection = {
  order: 80,
  resources: [
    {
      name: "users",
      icon: PeopleOutlined,
      list: UserList,
      show: UserPage,
      recordRepresentation: "displayName",
    },
  ],
  strings: usersStrings,
};
