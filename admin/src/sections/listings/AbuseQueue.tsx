import type { Wording } from "@hotel-invest/common";
import type { AbuseCase } from "@hotel-invest/common/listings";
import {
  Alert,
  AlertTitle,
  Button,
  Card,
  CardActions,
  CardContent,
  Typography,
} from "@mui/material";
import type { ReactElement } from "react";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { TimeField } from "../../parts/TimeField.tsx";
import { useAction } from "../../parts/use-action.ts";
import { CardQueue } from "../review/CardQueue.tsx";
import { ItemSummary } from "../review/ItemSummary.tsx";
import { RejectButton } from "../review/RejectButton.tsx";
import { listingFacts } from "./listing-facts.ts";
import { ReportedChat } from "./ReportedChat.tsx";

const STATUSES: Record<AbuseCase["status"], Wording> = {
  open: { en: "Open", zh: "待处理" },
  upheld: { en: "Upheld", zh: "属实" },
  dismissed: { en: "Dismissed", zh: "不属实" },
};

function Verdicts({ id, listing }: AbuseCase): ReactElement {
  const say = useWording();
  const send = (status: AbuseCase["status"]): Promise<void> =>
    api(`/admin/reports/${id}`, { method: "PATCH", body: { status } });
  const settle = useAction(send, { en: "Report closed", zh: "举报已处理" });
  return (
    <CardActions sx={{ p: 2, pt: 0 }}>
      {listing?.status === "live" || listing?.status === "pending" ? (
        <RejectButton resource="listings" item={listing} andThen={() => send("upheld")} />
      ) : (
        <Button variant="outlined" onClick={() => settle.mutate("upheld")}>
          {say({ en: "Uphold", zh: "确认属实" })}
        </Button>
      )}
      <Button variant="outlined" onClick={() => settle.mutate("dismissed")}>
        {say({ en: "Dismiss", zh: "不予处理" })}
      </Button>
    </CardActions>
  );
}

function CaseCard(report: AbuseCase): ReactElement {
  const say = useWording();
  const { listing } = report;
  return (
    <Card component="article" variant="outlined">
      <Alert severity="warning" square sx={{ whiteSpace: "pre-wrap", overflowWrap: "anywhere" }}>
        <AlertTitle>{report.reason}</AlertTitle>
        <TimeField source="createdAt" />
      </Alert>
      <CardContent>
        {report.targetType === "conversation" ? (
          <ReportedChat conversation={report.conversation} />
        ) : listing ? (
          <ItemSummary item={listing} facts={listingFacts(listing, say)} />
        ) : (
          <Typography color="text.secondary">
            {say({ en: "Its owner has removed the listing.", zh: "发布者已撤下该项目。" })}
          </Typography>
        )}
      </CardContent>
      {report.status === "open" && <Verdicts {...report} />}
    </Card>
  );
}

export const AbuseQueue = (): ReactElement => (
  <CardQueue<AbuseCase> statuses={STATUSES} renderCard={(report) => <CaseCard {...report} />} />
);
