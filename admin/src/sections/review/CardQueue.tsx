import type { Wording } from "@hotel-invest/common";
import { Box, LinearProgress, Stack, Tab, Tabs, Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { List, RecordContextProvider, useListContext, type RaRecord } from "react-admin";
import { useWording } from "../../language.ts";
import { REVIEW_WORDS } from "./review.strings.ts";

interface CardQueueProps<Item> {
  /** One tab for each value of the `status` filter. The first is open at the start. */
  statuses: Record<string, Wording>;
  renderCard(item: Item): ReactNode;
}

function Cards<Item extends RaRecord>({
  statuses,
  renderCard,
}: CardQueueProps<Item>): ReactElement {
  const say = useWording();
  const { data, filterValues, setFilters } = useListContext<Item>();
  return (
    <>
      <Tabs value={filterValues.status ?? false} onChange={(_, status) => setFilters({ status })}>
        {Object.entries(statuses).map(([status, name]) => (
          <Tab key={status} value={status} label={say(name)} />
        ))}
      </Tabs>
      {/* By the second click of a double click, the next card has moved under the pointer. */}
      <Stack
        spacing={2}
        sx={{ mt: 2 }}
        onClickCapture={(click) => click.detail > 1 && click.stopPropagation()}
      >
        {!data && <LinearProgress />}
        {data?.length === 0 && (
          <Typography color="text.secondary" sx={{ p: 2 }}>
            {say(REVIEW_WORDS.empty)}
          </Typography>
        )}
        {data?.map((item) => (
          <RecordContextProvider key={item.id} value={item}>
            {renderCard(item)}
          </RecordContextProvider>
        ))}
      </Stack>
    </>
  );
}

/** The current resource as cards, under a tab for each status. */
export function CardQueue<Item extends RaRecord>(props: CardQueueProps<Item>): ReactElement {
  return (
    <List
      actions={false}
      empty={false}
      component={Box}
      filterDefaultValues={{ status: Object.keys(props.statuses)[0] }}
      // Text must not change under an operator who has read it and is about to approve it.
      queryOptions={{ refetchOnWindowFocus: false, refetchOnReconnect: false }}
      sx={{ maxWidth: 960 }}
    >
      <Cards {...props} />
    </List>
  );
}
