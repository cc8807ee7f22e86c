import { finishingSecond, type Lesson, type Progress } from "@hotel-invest/common/academy";

export const positionIn = (lesson: Lesson, progress: Progress[]): number =>
  progress.find(({ lessonId }) => lessonId === lesson.id)?.positionSec ?? 0;

const isAtEnd = (lesson: Lesson, progress: Progress[]): boolean =>
  positionIn(lesson, progress) >= finishingSecond(lesson);

export const isFinished = (lesson: Lesson, progress: Progress[]): boolean =>
  isAtEnd(lesson, progress) ||
  progress.some(({ lessonId, finished }) => lessonId === lesson.id && finished);

export const resumeAt = (lesson: Lesson, progress: Progress[]): number =>
  isAtEnd(lesson, progress) ? 0 : positionIn(lesson, progress);

/** The lesson watched last, or the first unfinished one from there on, or else from the top. */
export function nextLesson(lessons: Lesson[], progress: Progress[]): Lesson {
  const [latest] = [...progress].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const from = Math.max(
    0,
    lessons.findIndex(({ id }) => id === latest?.lessonId),
  );
  return (
    [...lessons.slice(from), ...lessons].find((lesson) => !isFinished(lesson, progress)) ??
    lessons[0]
  );
}

export const formatClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
