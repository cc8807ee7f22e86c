import { surveyJobsOf } from "@/redux/autosave-jobs";
import { useAppSelector } from "@/redux/hooks";
import { selectEdits } from "./edits";

/** While it has, the server would share or copy a plan or survey other than the one on screen. */
export const useHasUnsentEdits = (reportId: string): boolean =>
  useAppSelector(
    (state) =>
      selectEdits(state)[reportId] !== undefined ||
      surveyJobsOf(state.outbox.jobs, reportId).some(({ failure }) => !failure),
  );
