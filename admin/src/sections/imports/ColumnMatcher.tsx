import type { FileOutline } from "@hotel-invest/common/market";
import { Box, MenuItem, TextField } from "@mui/material";
import type { ReactElement } from "react";
import { useWording } from "../../language.ts";
import { words } from "./imports.strings.ts";
import { PlainTable } from "./PlainTable.tsx";
import { FIELD_GRID } from "./Step.tsx";

/** For each field, a position such as `#3`, or nothing. */
export type Columns = Record<string, string>;

const positionOf = (index: number | null): string => (index === null ? "" : `#${index + 1}`);

export const recognisedColumns = ({ fields }: FileOutline): Columns =>
  Object.fromEntries(fields.map(({ name, column }) => [name, positionOf(column)]));

interface Props {
  outline: FileOutline;
  columns: Columns;
  disabled: boolean;
  onChange(columns: Columns): void;
}

export function ColumnMatcher({ outline, columns, disabled, onChange }: Props): ReactElement {
  const say = useWording();
  return (
    <>
      <PlainTable label={say(words.firstRows)} header={outline.headers} rows={outline.firstRows} />
      <Box sx={FIELD_GRID}>
        {outline.fields.map(({ name, label, required }) => (
          <TextField
            key={name}
            select
            label={say({ en: name, zh: label })}
            required={required}
            error={required && !columns[name]}
            disabled={disabled}
            value={columns[name]}
            onChange={({ target }) => onChange({ ...columns, [name]: target.value })}
            sx={{ m: 0 }}
          >
            <MenuItem value="">{say(words.notUsed)}</MenuItem>
            {outline.headers.map((header, index) => (
              <MenuItem key={index} value={positionOf(index)}>
                {header.trim() || positionOf(index)}
              </MenuItem>
            ))}
          </TextField>
        ))}
      </Box>
    </>
  );
}
