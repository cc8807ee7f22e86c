import {
  type CollectionDetail,
  type ConfidentialTable,
  MARKET_TABLE_NAMES,
} from "@hotel-invest/common/market";
import ArrowBack from "@mui/icons-material/ArrowBack";
import {
  Alert,
  Button,
  Card,
  LinearProgress,
  Pagination,
  Stack,
  TextField,
  Typography,
} from "@mui/material";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Link, Title, useAuthenticated, useParams } from "react-admin";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { useCityChoices } from "../../parts/use-cities.ts";
import { type Action, ConfirmAction } from "./ConfirmAction.tsx";
import { outlookText, periodsText, words } from "./publishing.strings.ts";
import { type Group, ReportGrid } from "./ReportGrid.tsx";
import { Legend, markOf } from "./StatusMark.tsx";

const BLOCKS_A_PAGE = 8;

type Address = { cityCode: string; table: ConfidentialTable };

function outlookOf(groups: Group[], periods: string[]): ReturnType<typeof outlookText> {
  const hotels = groups.flatMap((group) => group.hotels);
  const having = (test: (status?: string) => boolean): number =>
    hotels.filter(({ reports }) => periods.some((period) => test(reports[period]))).length;
  return outlookText(
    having((status) => status === "counted"),
    having((status) => status !== undefined && status !== "counted"),
    having((status) => status === undefined),
  );
}

function Collected({ cityCode, table, periods, groups }: Address & CollectionDetail): ReactElement {
  const say = useWording();
  const [unticked, setUnticked] = useState<Record<string, boolean>>({});
  const [{ search, page }, setView] = useState({ search: "", page: 1 });
  const [action, setAction] = useState<Action>();

  const held = periods.filter((one) => one.held).map(({ period }) => period);
  const chosen = held.filter((period) => !unticked[period]);
  const outlook = say(chosen.length > 0 ? outlookOf(groups, chosen) : words.choosePeriods);
  const found = groups.filter(({ hotels }) =>
    hotels.some(({ name }) => name.toLowerCase().includes(search.trim().toLowerCase())),
  );
  const shown = found.slice((page - 1) * BLOCKS_A_PAGE, page * BLOCKS_A_PAGE);
  const marks = shown.flatMap(({ hotels, figures }) =>
    hotels.flatMap(({ reports }) =>
      periods.map(({ period }) => markOf(reports[period], !figures[period])),
    ),
  );

  function askToPublish(): void {
    const body = { table, cityCode, periods: chosen };
    setAction({ kind: "publish", body, when: say(periodsText(chosen)), who: outlook });
  }
  function askToChange(kind: Action["kind"], { blockId, hotels }: Group, period: string): void {
    const who = hotels.map(({ name }) => name).join(say({ en: ", ", zh: "、" }));
    if (blockId !== null) setAction({ kind, body: { table, blockId, period }, when: period, who });
  }

  return (
    <Card>
      <Stack sx={{ p: 2, gap: 2 }}>
        <Stack direction="row" sx={{ gap: 2, alignItems: "center", flexWrap: "wrap" }}>
          <Typography sx={{ flex: "1 1 280px" }}>
            {held.length > 0 ? outlook : say(words.nothingHeld)}
          </Typography>
          <TextField
            type="search"
            size="small"
            margin="none"
            fullWidth={false}
            label={say(words.findHotel)}
            value={search}
            onChange={({ target }) => setView({ search: target.value, page: 1 })}
          />
          {held.length > 0 && (
            <Button variant="contained" disabled={chosen.length === 0} onClick={askToPublish}>
              {say(words.publish)}
            </Button>
          )}
        </Stack>
        <Legend marks={new Set(marks)} />
      </Stack>
      <ReportGrid
        periods={periods}
        groups={shown}
        chosen={chosen}
        onToggle={(period) => setUnticked({ ...unticked, [period]: !unticked[period] })}
        onChange={askToChange}
      />
      {search && found.length === 0 && <Typography sx={{ p: 2 }}>{say(words.noMatch)}</Typography>}
      {found.length > BLOCKS_A_PAGE && (
        <Pagination
          sx={{ p: 2 }}
          count={Math.ceil(found.length / BLOCKS_A_PAGE)}
          page={page}
          onChange={(_, next) => setView({ search, page: next })}
        />
      )}
      {action && <ConfirmAction action={action} onClose={() => setAction(undefined)} />}
    </Card>
  );
}

export function CollectionPage(): ReactElement {
  useAuthenticated();
  const say = useWording();
  const { cityCode, table } = useParams() as Address;
  const city = useCityChoices().find(({ id }) => id === cityCode)?.name ?? cityCode;
  const { data, error } = useQuery({
    queryKey: ["publishing", cityCode, table],
    queryFn: () =>
      api<CollectionDetail>(
        `/admin/publishing/${[cityCode, table].map(encodeURIComponent).join("/")}`,
      ),
  });
  return (
    <Stack sx={{ gap: 1.5, my: 2 }}>
      <Title title={say(words.name)} />
      <Stack direction="row" sx={{ gap: 2, alignItems: "center" }}>
        <Button component={Link} to="/publishing" startIcon={<ArrowBack />}>
          {say(words.back)}
        </Button>
        <Typography variant="h6" component="h2">
          {data && `${city} · ${say(MARKET_TABLE_NAMES[table])}`}
        </Typography>
      </Stack>
      {error && <Alert severity="error">{error.message}</Alert>}
      {data ? (
        <Collected cityCode={cityCode} table={table} {...data} />
      ) : (
        !error && <LinearProgress />
      )}
    </Stack>
  );
}
