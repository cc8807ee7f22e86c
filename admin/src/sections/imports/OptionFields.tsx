import { type Datum, DATUMS } from "@hotel-invest/common";
import type { ImportOptions } from "@hotel-invest/common/market";
import {
  Alert,
  Box,
  Checkbox,
  FormControlLabel,
  FormGroup,
  MenuItem,
  TextField,
} from "@mui/material";
import type { ReactElement } from "react";
import { useWording } from "../../language.ts";
import { words } from "./imports.strings.ts";

interface Props {
  options: ImportOptions;
  needsDatum: boolean;
  disabled: boolean;
  /** The server's faults, by field. */
  faults?: Record<string, string>;
  onChange(change: Partial<ImportOptions>): void;
}

const SWITCHES = ["skipBadRows", "replaceSample", "restate"] as const;
const GRID = {
  display: "grid",
  gridTemplateColumns: "repeat(auto-fill, minmax(280px, 1fr))",
  columnGap: 2,
};

export function OptionFields({
  options,
  needsDatum,
  disabled,
  faults,
  onChange,
}: Props): ReactElement {
  const say = useWording();
  return (
    <Box>
      <Box sx={GRID}>
        {needsDatum && (
          <TextField
            select
            required
            label={say(words.datum)}
            helperText={say(words.datumHelp)}
            disabled={disabled}
            value={options.datum ?? ""}
            onChange={({ target }) => onChange({ datum: target.value as Datum })}
          >
            {DATUMS.map((datum) => (
              <MenuItem key={datum} value={datum}>
                {say(words.datums[datum])}
              </MenuItem>
            ))}
          </TextField>
        )}
        {(["source", "asOf"] as const).map((name) => (
          <TextField
            key={name}
            label={say(words[name])}
            error={Boolean(faults?.[name])}
            helperText={faults?.[name] ?? say(words[`${name}Help`])}
            disabled={disabled}
            value={options[name] ?? ""}
            onChange={({ target }) => onChange({ [name]: target.value || undefined })}
          />
        ))}
      </Box>
      <FormGroup row>
        {SWITCHES.map((name) => (
          <FormControlLabel
            key={name}
            label={say(words.switches[name])}
            disabled={disabled}
            control={
              <Checkbox
                checked={options[name] ?? false}
                onChange={(_, checked) => onChange({ [name]: checked })}
              />
            }
          />
        ))}
      </FormGroup>
      {options.restate && <Alert severity="warning">{say(words.restateWarning)}</Alert>}
    </Box>
  );
}
