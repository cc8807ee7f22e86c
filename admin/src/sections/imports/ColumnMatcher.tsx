import { fieldTitle, type FileOutline } from "@hotel-invest/common/market";
import { Box, MenuItem, Stack, TextField } from "@mui/material";
import type { ReactElement } from "react";
import { useWording } from "../../language.ts";
import { words } from "./imports.strings.ts";
import { PlainTable } from "./PlainTable.tsx";
import { FIELD_GRID } from "./Step.tsx";

/** For each field, a position such as `#3`, or empty to leave it out. One that is absent is undecided. */
export type Columns = Record<string, string>;

const [LEFT_OUT, ONE_VALUE] = ["none", "one value"];

const positionOf = (index: number): string => `#${index + 1}`;

/** The rest stay undecided, so that the server says why if it has doubts about one. */
export const recognisedColumns = ({ fields }: FileOutline): Columns =>
  Object.fromEntries(
    fields.flatMap(({ name, column }) => (column === null ? [] : [[name, positionOf(column)]])),
  );

export interface Matching {
  columns: Columns;
  /** For fields with no column, the value of every row. */
  values: Record<string, string>;
}

interface Props extends Matching {
  outline: FileOutline;
  disabled: boolean;
  onChange(matching: Matching): void;
}

export function ColumnMatcher({
  outline,
  columns,
  values,
  disabled,
  onChange,
}: Props): ReactElement {
  const say = useWording();
  function choose(name: string, choice: string): void {
    const { [name]: _dropped, ...others } = values;
    onChange({
      columns: { ...columns, [name]: choice.startsWith("#") ? choice : "" },
      values: choice === ONE_VALUE ? { ...others, [name]: "" } : others,
    });
  }
  function choiceFor(name: string): string {
    if (name in values) return ONE_VALUE;
    return name in columns ? columns[name] || LEFT_OUT : "";
  }
  return (
    <>
      <PlainTable label={say(words.firstRows)} header={outline.headers} rows={outline.firstRows} />
      <Box sx={FIELD_GRID}>
        {outline.fields.map(({ name, label, required }) => (
          <Stack key={name} spacing={1.5}>
            <TextField
              select
              label={say({ en: fieldTitle(name), zh: label })}
              required={required}
              error={required && !columns[name] && !values[name]}
              disabled={disabled}
              value={choiceFor(name)}
              onChange={({ target }) => choose(name, target.value)}
            >
              <MenuItem value={LEFT_OUT}>{say(words.notUsed)}</MenuItem>
              <MenuItem value={ONE_VALUE} divider>
                {say(words.oneValue)}
              </MenuItem>
              {outline.headers.map((header, index) => (
                <MenuItem key={index} value={positionOf(index)}>
                  {header.trim() || positionOf(index)}
                </MenuItem>
              ))}
            </TextField>
            {name in values && (
              <TextField
                label={say({ en: `${fieldTitle(name)} of every row`, zh: `所有行的${label}` })}
                disabled={disabled}
                value={values[name]}
                onChange={({ target }) =>
                  onChange({ columns, values: { ...values, [name]: target.value } })
                }
              />
            )}
          </Stack>
        ))}
      </Box>
    </>
  );
}
