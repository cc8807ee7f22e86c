import type { Wording } from "@hotel-invest/common";
import { Button, Card, CardActions, CardContent } from "@mui/material";
import type { ReactElement } from "react";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { useAction } from "../../parts/use-action.ts";
import { CardQueue } from "./CardQueue.tsx";
import { ItemSummary, type Fact, type ReviewItem } from "./ItemSummary.tsx";
import { RejectButton } from "./RejectButton.tsx";
import { REVIEW_WORDS } from "./review.strings.ts";

interface ReviewQueueProps<Item> {
  resource: string;
  /** The tabs, starting with `pending`. */
  statuses: Record<string, Wording>;
  factsOf(item: Item, say: (wording: Wording) => string): Fact[];
}

function ApproveButton({ resource, item }: { resource: string; item: ReviewItem }): ReactElement {
  const say = useWording();
  const approve = useAction(
    () => api(`/admin/${resource}/${item.id}/approve`, { body: { version: item.version } }),
    REVIEW_WORDS.approved,
  );
  return (
    <Button variant="contained" loading={approve.isPending} onClick={() => approve.mutate()}>
      {say(REVIEW_WORDS.approve)}
    </Button>
  );
}

/** Each decision names the version on the screen. */
export function ReviewQueue<Item extends ReviewItem>({
  resource,
  statuses,
  factsOf,
}: ReviewQueueProps<Item>): ReactElement {
  const say = useWording();
  return (
    <CardQueue<Item>
      statuses={statuses}
      renderCard={(item) => (
        <Card component="article" variant="outlined">
          <CardContent>
            <ItemSummary item={item} facts={factsOf(item, say)} />
          </CardContent>
          {["pending", "live"].includes(item.status) && (
            <CardActions sx={{ p: 2, pt: 0 }}>
              {item.status === "pending" && <ApproveButton resource={resource} item={item} />}
              <RejectButton resource={resource} item={item} />
            </CardActions>
          )}
        </Card>
      )}
    />
  );
}
