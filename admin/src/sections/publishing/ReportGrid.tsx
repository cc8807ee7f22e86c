import { TIER_NAMES } from "@hotel-invest/common";
import type { CollectionDetail } from "@hotel-invest/common/market";
import {
  Button,
  Checkbox,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  Typography,
} from "@mui/material";
import type { ReactElement } from "react";
import { useWording } from "../../language.ts";
import { blockTitle, words } from "./publishing.strings.ts";
import { markOf, StatusMark } from "./StatusMark.tsx";

export type Group = CollectionDetail["groups"][number];

interface GridProps extends CollectionDetail {
  chosen: string[];
  onToggle(period: string): void;
  onChange(kind: "withdraw" | "restate", group: Group, period: string): void;
}

const NAME_CELL = {
  position: "sticky",
  left: 0,
  zIndex: 1,
  minWidth: 220,
  bgcolor: "background.paper",
};
const PERIOD_CELL = { px: 0.5, whiteSpace: "nowrap" };

function GroupRows({
  group,
  periods,
  onChange,
}: Pick<GridProps, "periods" | "onChange"> & { group: Group }): ReactElement {
  const say = useWording();
  const { tier, hotels, figures } = group;
  return (
    <TableBody>
      <TableRow sx={{ "& > *": { pt: 2 } }}>
        <TableCell component="th" scope="rowgroup" sx={{ ...NAME_CELL, fontWeight: 700 }}>
          {say(tier ? blockTitle(TIER_NAMES[tier], hotels.length) : words.noBlock)}
        </TableCell>
        {periods.map(({ period }) => {
          const kind = figures[period] === "withdrawn" ? "restate" : "withdraw";
          return (
            <TableCell key={period} align="center" sx={PERIOD_CELL}>
              {figures[period] && (
                <Button
                  size="small"
                  color={kind === "restate" ? "error" : "primary"}
                  aria-label={`${say(words[kind])} ${period}`}
                  onClick={() => onChange(kind, group, period)}
                >
                  {say(words[kind])}
                </Button>
              )}
            </TableCell>
          );
        })}
      </TableRow>
      {hotels.map(({ id, name, reports }) => (
        <TableRow key={id}>
          <TableCell component="th" scope="row" sx={NAME_CELL}>
            {name}
          </TableCell>
          {periods.map(({ period }) => (
            <TableCell key={period} align="center" sx={PERIOD_CELL}>
              <StatusMark mark={markOf(reports[period], !figures[period])} />
            </TableCell>
          ))}
        </TableRow>
      ))}
    </TableBody>
  );
}

/** Hotels down the side, block by block, and periods across with the latest first. */
export function ReportGrid({
  periods,
  groups,
  chosen,
  onToggle,
  onChange,
}: GridProps): ReactElement {
  const say = useWording();
  return (
    // With no width of its own, it scrolls inside the page and doesn't widen it.
    <TableContainer sx={{ width: 0, minWidth: "100%", maxHeight: "70vh" }}>
      <Table size="small" stickyHeader>
        <TableHead>
          <TableRow sx={{ "& > th": { bgcolor: "background.paper", verticalAlign: "bottom" } }}>
            <TableCell sx={{ ...NAME_CELL, zIndex: 3 }}>{say(words.hotel)}</TableCell>
            {periods.map(({ period, held }) => (
              <TableCell key={period} align="center" sx={PERIOD_CELL}>
                {held && (
                  <Checkbox
                    size="small"
                    checked={chosen.includes(period)}
                    onChange={() => onToggle(period)}
                    slotProps={{ input: { "aria-label": period } }}
                  />
                )}
                <div>{period}</div>
                <Typography variant="caption" color="textSecondary">
                  {say(held ? words.collecting : words.published)}
                </Typography>
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        {groups.map((group) => (
          <GroupRows key={group.hotels[0].id} group={group} periods={periods} onChange={onChange} />
        ))}
      </Table>
    </TableContainer>
  );
}
