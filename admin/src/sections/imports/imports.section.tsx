import { type ImportRecord, MARKET_TABLE_NAMES } from "@hotel-invest/common/market";
import UploadFileOutlined from "@mui/icons-material/UploadFileOutlined";
import { Chip } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { DataTable, List } from "react-admin";
import { useWording } from "../../language.ts";
import { TimeField } from "../../parts/TimeField.tsx";
import type { ConsoleSection } from "../../section.ts";
import { words } from "./imports.strings.ts";
import { NewImport } from "./NewImport.tsx";
import { UndoButton } from "./UndoButton.tsx";

const ONE_LINE = { whiteSpace: "nowrap" };
/** Names of files and operators have no spaces to wrap at, and would push the page off the screen. */
const WRAPPED = { overflowWrap: "anywhere" };

function ImportHistory(): ReactElement {
  const say = useWording();
  function undoCell({ id, undoneAt, canUndo }: ImportRecord): ReactNode {
    if (undoneAt) return <Chip size="small" label={say(words.undone)} />;
    return canUndo && <UndoButton importId={id} />;
  }
  return (
    <List>
      <DataTable rowClick={false}>
        <DataTable.Col source="createdAt" field={TimeField} />
        <DataTable.Col<ImportRecord>
          source="table"
          sx={ONE_LINE}
          render={({ table }) => say(MARKET_TABLE_NAMES[table])}
        />
        <DataTable.Col source="source" cellSx={() => WRAPPED} />
        <DataTable.Col<ImportRecord>
          source="files"
          cellSx={() => WRAPPED}
          render={({ files }) => files.join(", ") || "–"}
        />
        <DataTable.Col source="asOf" sx={ONE_LINE} />
        <DataTable.NumberCol source="added" />
        <DataTable.NumberCol source="changed" />
        <DataTable.Col<ImportRecord>
          source="ranBy"
          cellSx={() => WRAPPED}
          render={({ ranBy }) => (ranBy === "system" ? say(words.system) : ranBy)}
        />
        <DataTable.Col<ImportRecord> source="undo" render={undoCell} />
      </DataTable>
    </List>
  );
}

export const importsSection: ConsoleSection = {
  order: 30,
  resources: [
    { name: "imports", icon: UploadFileOutlined, list: ImportHistory, create: NewImport },
  ],
  strings: {
    resources: {
      imports: {
        name: { en: "Imports", zh: "数据导入" },
        empty: { en: "No market data has been imported yet.", zh: "还没有导入任何市场数据。" },
        invite: { en: "Start with a file of hotels.", zh: "先从酒店表开始。" },
        action: { create: words.newImport },
        fields: {
          createdAt: { en: "Time", zh: "时间" },
          table: { en: "Data", zh: "数据类型" },
          source: words.source,
          files: { en: "Files", zh: "文件" },
          asOf: { en: "Month", zh: "数据月份" },
          added: words.counts.added,
          changed: words.counts.changed,
          ranBy: { en: "By", zh: "操作人" },
          undo: words.undo,
        },
      },
    },
  },
};
