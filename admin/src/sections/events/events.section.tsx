import {
  EVENT_STATUS_LABELS,
  eventInputSchema,
  type SalonEvent,
} from "@hotel-invest/common/events";
import EventOutlined from "@mui/icons-material/EventOutlined";
import type { ReactElement } from "react";
import { AutocompleteInput, DataTable, List, NumberInput, TextInput } from "react-admin";
import { useWording } from "../../language.ts";
import { FreshEdit } from "../../parts/FreshEdit.tsx";
import { TimeField } from "../../parts/TimeField.tsx";
import { TimeInput } from "../../parts/TimeInput.tsx";
import { useCityChoices } from "../../parts/use-cities.ts";
import { formPages, RecordForm } from "../../parts/RecordForm.tsx";
import type { ConsoleSection } from "../../section.ts";
import { Attendees } from "./Attendees.tsx";
import { CancelEventButton } from "./CancelEventButton.tsx";

function EventList(): ReactElement {
  const say = useWording();
  return (
    <List>
      <DataTable>
        <DataTable.Col source="title" />
        <DataTable.Col<SalonEvent> source="city" render={({ cityName }) => say(cityName)} />
        <DataTable.Col source="startsAt" field={TimeField} />
        <DataTable.Col<SalonEvent>
          source="registeredCount"
          render={({ registeredCount, capacity }) => `${registeredCount} / ${capacity}`}
        />
        <DataTable.Col<SalonEvent>
          source="status"
          render={({ status }) => say(EVENT_STATUS_LABELS[status])}
        />
      </DataTable>
    </List>
  );
}

function EventForm(): ReactElement {
  return (
    <RecordForm schema={eventInputSchema} actions={<CancelEventButton />}>
      <TextInput source="title" />
      <AutocompleteInput source="city" choices={useCityChoices()} translateChoice={false} />
      <TextInput source="venue" />
      <TimeInput source="startsAt" />
      <NumberInput source="capacity" />
      <TextInput source="description" multiline minRows={4} parse={String} />
    </RecordForm>
  );
}

const EventEdit = (): ReactElement => (
  <FreshEdit>
    <EventForm />
    <Attendees />
  </FreshEdit>
);

export const eventsSection: ConsoleSection = {
  order: 60,
  resources: [
    {
      name: "events",
      icon: EventOutlined,
      list: EventList,
      ...formPages(<EventForm />),
      edit: EventEdit,
    },
  ],
  strings: {
    resources: {
      events: {
        name: { en: "Event |||| Events", zh: "活动" },
        fields: {
          title: { en: "Title", zh: "标题" },
          city: { en: "City", zh: "城市" },
          venue: { en: "Venue", zh: "地点" },
          startsAt: { en: "Starts", zh: "开始时间" },
          capacity: { en: "Seats", zh: "名额" },
          description: { en: "Description", zh: "介绍" },
          registeredCount: { en: "Registered", zh: "报名人数" },
          status: { en: "Status", zh: "状态" },
        },
      },
    },
  },
};
