import { describeIssue, faultText } from "@hotel-invest/common";
import { reportChangesSchema, type ReportSummary } from "@hotel-invest/common/report";
import { placeOf } from "@hotel-invest/common/report-text";
import { useState, type ReactElement } from "react";
import {
  Button,
  confirm,
  Field,
  Input,
  Sheet,
  SwitchRow,
  Text,
  toast,
  useErrorMessage,
} from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useAppDispatch, useAppSelector, useOnline } from "@/redux/hooks";
import { chooseToKeep, selectIsKept } from "../library/library";
import { useEditReport } from "../library/useReports";
import { useDeleteReportMutation } from "../reports.api";
import { savedStrings } from "./saved.strings";

interface ManageSheetProps {
  report: Omit<ReportSummary, "hotelCount">;
  onClose(): void;
  onDeleted?(): void;
}

export function ManageSheet({ report, onClose, onDeleted }: ManageSheetProps): ReactElement {
  const [strings, language, online] = [useStrings(savedStrings), useLanguage(), useOnline()];
  const [edit, messageOf] = [useEditReport(report.id), useErrorMessage()];
  const [deleteReport] = useDeleteReportMutation();
  const dispatch = useAppDispatch();
  const isKept = useAppSelector((state) => selectIsKept(state, report));
  const [text, setText] = useState(report.name ?? "");
  const { data, error } = reportChangesSchema.safeParse(
    { name: text.trim() || null },
    { error: describeIssue },
  );

  /** Closing keeps a valid name too, so that nothing typed is lost to a stray tap. */
  function close(): void {
    if (data && data.name !== report.name) {
      edit(data);
      toast(strings.renamed);
    }
    onClose();
  }

  async function remove(): Promise<void> {
    close();
    const question = { title: strings.removeTitle, message: strings.removeMessage };
    if (!(await confirm({ ...question, confirmLabel: strings.removeConfirm, destructive: true })))
      return;
    const outcome = await deleteReport(report.id);
    toast(outcome.error ? messageOf(outcome.error) : strings.removed);
    if (!outcome.error) onDeleted?.();
  }

  return (
    <Sheet open title={strings.manageTitle} onClose={close}>
      <Field label={strings.name} error={error && faultText(error.issues[0].message, language)}>
        <Input
          label={strings.name}
          value={text}
          placeholder={placeOf(report, language)}
          invalid={Boolean(error)}
          enterKeyHint="done"
          onChangeText={setText}
          onSubmitEditing={error ? undefined : close}
        />
      </Field>
      <SwitchRow
        className="px-0"
        label={strings.keep}
        hint={strings.keepHint}
        value={isKept}
        onChange={(keep) => void dispatch(chooseToKeep(report.id, keep))}
      />
      <Button label={strings.save} disabled={Boolean(error)} onPress={close} />
      <Button
        label={strings.remove}
        variant="destructive"
        icon="trash-outline"
        disabled={!online}
        onPress={remove}
      />
      {!online && <Text variant="caption">{strings.removeOffline}</Text>}
    </Sheet>
  );
}
