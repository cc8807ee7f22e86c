import type { SalonEvent } from "@hotel-invest/common/events";
import { Box, Typography } from "@mui/material";
import type { ReactNode } from "react";
import { DataTable, ListBase, useRecordContext } from "react-admin";
import { useWording } from "../../language.ts";
import { PageControls } from "../../parts/PageControls.tsx";
import { TimeField } from "../../parts/TimeField.tsx";

export function Attendees(): ReactNode {
  const event = useRecordContext<SalonEvent>();
  const say = useWording();
  if (!event) return null;
  return (
    <Box sx={{ p: 2 }}>
      <Typography variant="h6">
        {say({ en: "Attendees", zh: "报名名单" })} ({event.registeredCount})
      </Typography>
      <ListBase
        resource={`events/${event.id}/attendees`}
        perPage={50}
        disableSyncWithLocation
        storeKey={false}
      >
        <DataTable rowClick={false} empty={<span />}>
          <DataTable.Col source="displayName" label={say({ en: "Name", zh: "姓名" })} />
          <DataTable.Col source="phone" label={say({ en: "Phone", zh: "手机号" })} />
          <DataTable.Col source="email" label={say({ en: "E-mail", zh: "邮箱" })} />
          <DataTable.Col
            source="registeredAt"
            label={say({ en: "Registered", zh: "报名时间" })}
            field={TimeField}
          />
        </DataTable>
        <PageControls />
      </ListBase>
    </Box>
  );
}
