import {
  type FileOutline,
  type ImportOptions,
  type ImportSummary,
  isConfidential,
  type MarketTable,
  type UnknownWord,
} from "@hotel-invest/common/market";
import { Alert, Button, LinearProgress, Stack, Typography } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { type HttpError, useRedirect } from "react-admin";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { ColumnMatcher, type Matching, recognisedColumns } from "./ColumnMatcher.tsx";
import { words } from "./imports.strings.ts";
import { OptionFields } from "./OptionFields.tsx";
import { Step } from "./Step.tsx";
import { Summary } from "./Summary.tsx";
import { UnknownWords } from "./UnknownWords.tsx";

interface Props {
  fileId: string;
  table: MarketTable;
  outline: FileOutline;
}

const filledIn = (texts: Record<string, string> = {}): Record<string, string> =>
  Object.fromEntries(Object.entries(texts).filter(([, text]) => text.trim()));

export function ImportForm({ fileId, table, outline }: Props): ReactElement {
  const say = useWording();
  const redirect = useRedirect();
  const [options, setOptions] = useState<ImportOptions & Matching>({
    table,
    sheet: outline.sheet ?? undefined,
    columns: recognisedColumns(outline),
    values: {},
    hold: isConfidential(table),
  });
  // Kept apart from the summary, which each answer makes out of date.
  const [asked, setAsked] = useState<UnknownWord[]>([]);
  const body = {
    ...options,
    values: filledIn(options.values),
    words: filledIn(options.words),
    fileId,
  };
  const run = useMutation<ImportSummary, HttpError, { dryRun: boolean }>({
    mutationFn: (mode) => api("/admin/imports", { body: { ...body, ...mode } }),
    onSuccess: ({ unknownWords }) => setAsked(unknownWords),
  });
  const outcome = run.data?.outcome;
  const locked = run.isPending || outcome === "taken";
  const inUse = outline.fields.filter(({ name }) => options.columns[name]);
  const needsDatum = inUse.some(({ holdsCoordinates }) => holdsCoordinates);
  const refusal =
    run.error?.body?.code === "holds_sample" ? say(words.holdsSample) : run.error?.message;

  /** What is imported is always what was previewed. */
  function change(changed: Partial<ImportOptions>): void {
    setOptions({ ...options, ...changed });
    run.reset();
  }

  return (
    <>
      <Step title={words.steps.columns}>
        <ColumnMatcher
          outline={outline}
          columns={options.columns}
          disabled={locked}
          values={options.values}
          onChange={change}
        />
      </Step>
      <Step title={words.steps.options}>
        <OptionFields
          options={options}
          needsDatum={needsDatum}
          disabled={locked}
          faults={run.error?.body?.fields}
          onChange={change}
        />
        <UnknownWords
          asked={asked}
          meanings={options.words}
          disabled={locked}
          onChange={(meanings) => change({ words: meanings })}
        />
        <Stack direction="row" spacing={2} sx={{ alignItems: "center" }}>
          <Button
            variant={outcome === "previewed" ? "outlined" : "contained"}
            disabled={locked || (needsDatum && !options.datum)}
            onClick={() => run.mutate({ dryRun: true })}
          >
            {say(words.preview)}
          </Button>
          <Button
            variant="contained"
            disabled={outcome !== "previewed"}
            onClick={() => run.mutate({ dryRun: false })}
          >
            {say(words.commit)}
          </Button>
          {outcome === "taken" && (
            <Button onClick={() => redirect("list", "imports")}>{say(words.toHistory)}</Button>
          )}
          {run.isPending && <Typography color="text.secondary">{say(words.working)}</Typography>}
        </Stack>
        {run.isPending && <LinearProgress aria-label={say(words.working)} />}
        {refusal && !run.error?.body?.fields && <Alert severity="error">{refusal}</Alert>}
        {run.data && <Summary summary={run.data} fileId={fileId} />}
      </Step>
    </>
  );
}
