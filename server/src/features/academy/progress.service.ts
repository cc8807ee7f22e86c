/** Where each learner stopped in each lesson. */
import { finishingSecond, type Progress, type ProgressInput } from "@hotel-invest/common/academy";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { found, paymentRequired } from "../../http/errors.ts";
import { courses, lessonProgress, lessons } from "./academy.table.ts";
import { mayWatch } from "./courses.service.ts";

export function listProgress(db: Database, userId: string, courseId: string): Promise<Progress[]> {
  return db
    .select({ ...getTableColumns(lessonProgress), courseId: lessons.courseId })
    .from(lessonProgress)
    .innerJoin(lessons, eq(lessons.id, lessonProgress.lessonId))
    .where(and(eq(lessonProgress.userId, userId), eq(lessons.courseId, courseId)))
    .orderBy(lessons.ordinal);
}

export async function saveProgress(
  db: Database,
  userId: string,
  { courseId, lessonId, positionSec, finished = false }: ProgressInput,
): Promise<Progress> {
  const [lesson] = await db
    .select({ seconds: lessons.seconds, locked: courses.locked })
    .from(lessons)
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .where(and(eq(lessons.id, lessonId), eq(courses.id, courseId)));
  if (!(await mayWatch(db, found(lesson), userId))) {
    throw paymentRequired({ en: "This course is for members", zh: "该课程仅限会员观看" });
  }
  const reached = {
    positionSec: Math.min(positionSec, lesson.seconds),
    finished: finished || positionSec >= finishingSecond(lesson),
    updatedAt: new Date().toISOString(),
  };
  const [saved] = await db
    .insert(lessonProgress)
    .values({ userId, lessonId, ...reached })
    .onConflictDoUpdate({
      target: [lessonProgress.userId, lessonProgress.lessonId],
      set: { ...reached, finished: sql`${lessonProgress.finished} or excluded.finished` },
    })
    .returning();
  return { ...saved, courseId };
}
