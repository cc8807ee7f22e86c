import { formatNumber, type Wording } from "@hotel-invest/common";
import type { ImportSummary, RowCounts, RowPlace } from "@hotel-invest/common/market";
import { Alert, Box, Link, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useWording } from "../../language.ts";
import { useCityChoices } from "../../parts/use-cities.ts";
import { DownloadButton } from "./DownloadButton.tsx";
import { words } from "./imports.strings.ts";
import { PlainTable } from "./PlainTable.tsx";

const SEVERITIES = {
  previewed: "info",
  taken: "success",
  faulty: "error",
  repeated: "warning",
} as const;
const COUNTS = ["added", "changed", "unchanged", "merged"] as const;

const countCells = (counts: RowCounts): string[] => COUNTS.map((key) => formatNumber(counts[key]));
const rowNumbers = (places: RowPlace[]): string => places.map(({ row }) => row).join(", ");

function verdictOn({ outcome, held, matches, unknownWords }: ImportSummary): Wording {
  if (outcome === "taken" && held) return words.collected;
  if (outcome === "taken" && matches.length > 0) return words.someMayWait;
  const asks = outcome === "faulty" && unknownWords.some(({ meaning }) => !meaning);
  return asks ? words.needsMeanings : words.outcomes[outcome];
}

interface ListingProps {
  title: Wording;
  header: Wording[];
  rows: (string | number)[][];
}

function Listing({ title, header, rows }: ListingProps): ReactElement | null {
  const say = useWording();
  if (rows.length === 0) return null;
  return (
    <Box>
      <Typography variant="subtitle2" component="h3" gutterBottom>
        {say(title)}
      </Typography>
      <PlainTable label={say(title)} header={header.map(say)} rows={rows} />
    </Box>
  );
}

export function Summary({
  summary,
  fileId,
}: {
  summary: ImportSummary;
  fileId: string;
}): ReactElement {
  const say = useWording();
  const { outcome, totals, cities, faults, repeats, lateRows, badRows } = summary;
  const cityChoices = useCityChoices();
  const counted = outcome === "previewed" || outcome === "taken";
  const ignored = summary.files.flatMap((file) => file.ignored);
  const remarks = [
    ...summary.notes.map(say),
    ...(lateRows.length > 0 ? [say(words.lateRows) + rowNumbers(lateRows)] : []),
    ...(ignored.length > 0 ? [say(words.ignored) + ignored.join(", ")] : []),
  ];
  return (
    <>
      <Alert severity={SEVERITIES[outcome]}>
        {say(verdictOn(summary))}{" "}
        {outcome === "taken" && summary.held && (
          <Link href="#/publishing" color="inherit">
            {say(words.toPublishing)}
          </Link>
        )}
      </Alert>
      {counted && (
        <PlainTable
          label={say(words.total)}
          header={[words.city, ...COUNTS.map((key) => words.counts[key])].map(say)}
          rows={[
            [say(words.total), ...countCells(totals)],
            ...cities.map((city) => [say(city.name), ...countCells(city)]),
          ]}
        />
      )}
      {remarks.map((remark) => (
        <Typography key={remark} variant="body2">
          {remark}
        </Typography>
      ))}
      <Listing
        title={words.faults}
        header={words.faultColumns}
        rows={faults.map(({ row, column, value, cause }) => [row, column, value, say(cause)])}
      />
      {counted && badRows > 0 && (
        <Box>
          <DownloadButton path={`/admin/import-files/${fileId}/skipped`} fileName="skipped.csv">
            {say(words.skipped)} ({formatNumber(badRows)})
          </DownloadButton>
        </Box>
      )}
      <Listing
        title={words.matches}
        header={words.matchColumns}
        rows={summary.matches.map(({ firstRow, rows, given, hotel }) => [
          firstRow.row,
          rows,
          given,
          hotel.name,
          cityChoices.find(({ id }) => id === hotel.cityCode)?.name ?? "",
          hotel.address ?? "",
        ])}
      />
      <Listing
        title={words.repeats}
        header={words.repeatColumns}
        rows={repeats.map(({ name, rows }) => [rowNumbers(rows), name ?? ""])}
      />
    </>
  );
}
