import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from "@mui/material";
import type { ReactElement } from "react";

interface Props {
  label: string;
  header: string[];
  rows: (string | number)[][];
}

export function PlainTable({ label, header, rows }: Props): ReactElement {
  return (
    <TableContainer
      tabIndex={0}
      sx={{ maxHeight: 320, border: 1, borderColor: "divider", borderRadius: 1 }}
    >
      <Table size="small" stickyHeader aria-label={label} sx={{ whiteSpace: "nowrap" }}>
        <TableHead>
          <TableRow>
            {header.map((text, at) => (
              <TableCell key={at}>{text}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((cells, row) => (
            <TableRow key={row}>
              {header.map((_, at) => (
                <TableCell key={at}>{cells[at]}</TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
