import type { Progress, ProgressInput } from "@hotel-invest/common/academy";
import { sendJob, useOutbox } from "@/features/outbox/useOutbox";
import { LESSON_PROGRESS, progressJob } from "@/redux/autosave-jobs";
import { selectOwnerId } from "@/redux/session.slice";
import type { AppThunk } from "@/redux/state";

export const keepProgress =
  (ownerId: string, progress: ProgressInput): AppThunk<void> =>
  (dispatch, getState) => {
    // The player saves once more as it closes, which may be after its user has signed out.
    if (selectOwnerId(getState()) === ownerId)
      void dispatch(sendJob(progressJob(ownerId, progress)));
  };

/** What the server has for a course, under any position that is still in the outbox. */
export function useProgress(courseId: string, saved: Progress[] = []): Progress[] {
  const unsent = useOutbox<ProgressInput>(LESSON_PROGRESS)
    .jobs.map(({ request, ownerId, queuedAt }) => ({
      ...request.data,
      userId: ownerId,
      updatedAt: queuedAt,
    }))
    .filter((progress) => progress.courseId === courseId);
  return [
    ...unsent,
    ...saved.filter((old) => !unsent.some(({ lessonId }) => lessonId === old.lessonId)),
  ];
}
