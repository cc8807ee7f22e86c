import type { AuditEntry } from "@hotel-invest/common/accounts";
import HistoryOutlined from "@mui/icons-material/HistoryOutlined";
import type { ReactElement } from "react";
import { DataTable, List, SearchInput, useTranslate } from "react-admin";
import { useWording } from "../../language.ts";
import { TimeField } from "../../parts/TimeField.tsx";
import type { ConsoleSection } from "../../section.ts";
import { actionWords } from "./action-words.ts";

const CODE = {
  "&.MuiTableCell-body": { fontFamily: "monospace", fontSize: 12, overflowWrap: "anywhere" },
};

function AuditList(): ReactElement {
  const [translate, say] = [useTranslate(), useWording()];
  return (
    <List filters={[<SearchInput key="q" source="q" alwaysOn />]}>
      <DataTable rowClick={false}>
        <DataTable.Col source="createdAt" field={TimeField} />
        <DataTable.Col<AuditEntry>
          source="operator"
          render={({ operator }) => operator ?? translate("resources.audit.deletedOperator")}
        />
        <DataTable.Col<AuditEntry>
          source="action"
          render={({ action }) => <span title={action}>{say(actionWords(action))}</span>}
        />
        <DataTable.Col<AuditEntry>
          source="subject"
          render={({ subject, action }) => subject ?? action.split("/")[4]}
        />
        <DataTable.Col<AuditEntry>
          source="finished"
          render={({ finished }) => translate(`resources.audit.${finished ? "done" : "unknown"}`)}
          sx={{ whiteSpace: "nowrap" }}
        />
        <DataTable.Col<AuditEntry>
          source="detail"
          render={({ detail }) => (detail ? JSON.stringify(detail, null, 1) : "–")}
          sx={CODE}
        />
      </DataTable>
    </List>
  );
}

export const auditSection: ConsoleSection = {
  order: 90,
  resources: [{ name: "audit", icon: HistoryOutlined, list: AuditList }],
  strings: {
    resources: {
      audit: {
        name: { en: "Audit log", zh: "操作日志" },
        empty: {
          en: "Every change made in the console appears here.",
          zh: "后台的每次修改都会记录在这里。",
        },
        deletedOperator: { en: "Deleted user", zh: "已注销用户" },
        done: { en: "Done", zh: "已完成" },
        unknown: { en: "Not confirmed", zh: "未确认" },
        fields: {
          createdAt: { en: "Time", zh: "时间" },
          operator: { en: "Operator", zh: "操作人" },
          action: { en: "Action", zh: "操作" },
          subject: { en: "Subject", zh: "对象" },
          finished: { en: "Outcome", zh: "结果" },
          detail: { en: "Detail", zh: "内容" },
        },
      },
    },
  },
};
