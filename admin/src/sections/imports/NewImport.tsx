import {
  type FileOutline,
  MARKET_TABLE_NAMES,
  MARKET_TABLES,
  type MarketTable,
  MAX_CONSOLE_FILE_MB,
} from "@hotel-invest/common/market";
import UploadFileOutlined from "@mui/icons-material/UploadFileOutlined";
import {
  Alert,
  Button,
  LinearProgress,
  MenuItem,
  Stack,
  TextField,
  Typography,
} from "@mui/material";
import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { type ChangeEvent, type ReactElement, useState } from "react";
import { Title } from "react-admin";
import { api } from "../../api.ts";
import { useLanguage, useWording } from "../../language.ts";
import { DownloadButton } from "./DownloadButton.tsx";
import { ImportForm } from "./ImportForm.tsx";
import { words } from "./imports.strings.ts";
import { Step } from "./Step.tsx";

const CHOICE = { width: 220, m: 0 };

export function NewImport(): ReactElement {
  const [say, language] = [useWording(), useLanguage()];
  const [table, setTable] = useState<MarketTable>("hotels");
  const [sheet, setSheet] = useState<string>();
  const [uploaded, setUploaded] = useState(0);
  const upload = useMutation({
    async mutationFn(file: File) {
      if (file.size > MAX_CONSOLE_FILE_MB * 2 ** 20) throw new Error(say(words.tooLarge));
      const call = { query: { name: file.name }, body: file, onProgress: setUploaded };
      return (await api<{ id: string }>("/admin/import-files", call)).id;
    },
  });
  const fileId = upload.data;
  const outline = useQuery({
    queryKey: ["import-outline", fileId, table, sheet],
    queryFn: fileId
      ? () => api<FileOutline>(`/admin/import-files/${fileId}`, { query: { table, sheet } })
      : skipToken,
    staleTime: "static",
    retry: false,
  });
  const error = upload.error ?? outline.error;
  const needsSheet = outline.data?.sheet === null && outline.data.sheets.length > 1;

  function choose({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (!file) return;
    setSheet(undefined);
    upload.mutate(file);
    // So that the same file can be chosen again once it is mended.
    target.value = "";
  }

  return (
    <Stack spacing={2} sx={{ my: 2, maxWidth: 1100 }}>
      <Title title={<span>{say(words.newImport)}</span>} />
      <Step title={words.steps.file}>
        <Stack
          direction="row"
          useFlexGap
          spacing={2}
          sx={{ flexWrap: "wrap", alignItems: "center" }}
        >
          <TextField
            select
            label={say(words.table)}
            value={table}
            sx={CHOICE}
            onChange={({ target }) => setTable(target.value as MarketTable)}
          >
            {MARKET_TABLES.map((name) => (
              <MenuItem key={name} value={name}>
                {say(MARKET_TABLE_NAMES[name])}
              </MenuItem>
            ))}
          </TextField>
          <Button
            component="label"
            variant={fileId ? "outlined" : "contained"}
            startIcon={<UploadFileOutlined />}
          >
            {say(words.chooseFile)}
            <input type="file" hidden onChange={choose} />
          </Button>
          <Typography sx={{ overflowWrap: "anywhere" }}>{upload.variables?.name}</Typography>
          {outline.data && outline.data.sheets.length > 1 && (
            <TextField
              select
              label={say(words.sheet)}
              required={needsSheet}
              value={outline.data.sheet ?? ""}
              sx={CHOICE}
              onChange={({ target }) => setSheet(target.value)}
            >
              {outline.data.sheets.map((name) => (
                <MenuItem key={name} value={name}>
                  {name}
                </MenuItem>
              ))}
            </TextField>
          )}
          <DownloadButton
            path={`/admin/import-templates/${table}?language=${language}`}
            fileName={`${table}.${table === "boundaries" ? "geojson" : "csv"}`}
          >
            {say(words.template)}
          </DownloadButton>
        </Stack>
        <Typography variant="body2" color="text.secondary">
          {say(words.formats)}
        </Typography>
        {upload.isPending && (
          <LinearProgress
            variant="determinate"
            value={uploaded * 100}
            aria-label={say(words.chooseFile)}
          />
        )}
        {outline.isLoading && <LinearProgress aria-label={say(words.working)} />}
        {needsSheet && <Alert severity="info">{say(words.chooseSheet)}</Alert>}
        {error && <Alert severity="error">{error.message}</Alert>}
      </Step>
      {fileId && outline.data && !needsSheet && (
        <ImportForm
          key={`${fileId} ${table} ${sheet}`}
          fileId={fileId}
          table={table}
          outline={outline.data}
        />
      )}
    </Stack>
  );
}
