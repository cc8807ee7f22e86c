import type { ProgressInput } from "@hotel-invest/common/academy";
import { sendJob } from "@/features/outbox/useOutbox";
import { progressJob } from "@/redux/autosave-jobs";
import { selectOwnerId } from "@/redux/session.slice";
import type { AppThunk } from "@/redux/state";

export const keepProgress =
  (ownerId: string, progress: ProgressInput): AppThunk<void> =>
  (dispatch, getState) => {
    // The player saves once more as it closes, which may be after its user has signed out.
    if (selectOwnerId(getState()) === ownerId)
      void dispatch(sendJob(progressJob(ownerId, progress)));
  };
