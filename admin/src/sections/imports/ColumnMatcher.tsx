import type { FileOutline } from "@hotel-invest/common/market";
import { Box, MenuItem, TextField } from "@mui/material";
import type { ReactElement } from "react";
import { useWording } from "../../language.ts";
import { words } from "./imports.strings.ts";
import { PlainTable } from "./PlainTable.tsx";
import { FIELD_GRID } from "./Step.tsx";

/** For each field, a position such as `#3`, or empty to leave it out. One that is absent is undecided. */
export type Columns = Record<string, string>;

const LEFT_OUT = "none";

const positionOf = (index: number): string => `#${index + 1}`;

/** The rest stay undecided, so that the server says why if it has doubts about one. */
export const recognisedColumns = ({ fields }: FileOutline): Columns =>
  Object.fromEntries(
    fields.flatMap(({ name, column }) => (column === null ? [] : [[name, positionOf(column)]])),
  );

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
            value={name in columns ? columns[name] || LEFT_OUT : ""}
            onChange={({ target }) =>
              onChange({ ...columns, [name]: target.value === LEFT_OUT ? "" : target.value })
            }
            sx={{ m: 0 }}
          >
            <MenuItem value={LEFT_OUT}>{say(words.notUsed)}</MenuItem>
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
