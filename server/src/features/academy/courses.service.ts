/** Courses and their lessons. Anyone sees an outline; only those admitted get its videos. */
import type { Page } from "@hotel-invest/common";
import type { CourseInput, CourseQuery, editableCourseSchema } from "@hotel-invest/common/academy";
import { and, eq, inArray, notInArray, sql } from "drizzle-orm";
import type { z } from "zod";
import type { Database } from "../../db/database.ts";
import { found, foundRow, invalidFields } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { holdsPass } from "../credits/passes.service.ts";
import { courses, lessons, videos } from "./academy.table.ts";
import { videoUrl } from "./videos.service.ts";

type CourseRow = typeof courses.$inferSelect;
type FullCourse = z.infer<typeof editableCourseSchema>;

/** Courses with their lessons, but nothing to play. */
async function outline(db: Database, rows: CourseRow[]): Promise<FullCourse[]> {
  const ids = rows.map(({ id }) => id);
  const all = await db
    .select()
    .from(lessons)
    .where(inArray(lessons.courseId, ids))
    .orderBy(lessons.ordinal);
  return rows.map((course) => ({
    ...course,
    lessons: all
      .filter(({ courseId }) => courseId === course.id)
      .map((lesson) => ({ ...lesson, videoUrl: null })),
  }));
}

export async function listCourses(db: Database, query: CourseQuery): Promise<Page<FullCourse>> {
  const sortKey = { createdAt: courses.createdAt, id: courses.id };
  const page = await paginate(
    query,
    sortKey,
    "desc",
    db.select().from(courses),
    query.stage && eq(courses.stage, query.stage),
  );
  return { ...page, items: await outline(db, page.items) };
}

export async function readOutline(db: Database, id: string): Promise<FullCourse> {
  const [course] = await outline(db, await db.select().from(courses).where(eq(courses.id, id)));
  return found(course);
}

export async function mayWatch(
  db: Database,
  { locked }: { locked: boolean },
  userId: string,
): Promise<boolean> {
  return !locked || holdsPass(db, userId, "member");
}

export const withVideos = (services: Services, course: FullCourse): FullCourse => ({
  ...course,
  lessons: course.lessons.map((lesson) => ({
    ...lesson,
    videoUrl: videoUrl(services, lesson.videoId),
  })),
});

async function requireVideos(tx: Database, wanted: CourseInput["lessons"]): Promise<void> {
  const ids = wanted.map(({ videoId }) => videoId);
  // The lock keeps the sweep of unused videos from taking one before we commit.
  const stored = await tx.select().from(videos).where(inArray(videos.id, ids)).for("key share");
  const missing = ids.findIndex((videoId) => !stored.some(({ id }) => id === videoId));
  if (missing < 0) return;
  throw invalidFields({
    [`lessons.${missing}.videoId`]: { en: "Upload this video again", zh: "请重新上传该视频" },
  });
}

/** Lessons that keep their id keep their learners' progress. */
async function replaceLessons(
  tx: Database,
  courseId: string,
  wanted: CourseInput["lessons"],
): Promise<void> {
  await requireVideos(tx, wanted);
  const ofCourse = eq(lessons.courseId, courseId);
  const keptIds = wanted.flatMap(({ id }) => id ?? []);
  await tx.delete(lessons).where(and(ofCourse, notInArray(lessons.id, keptIds)));
  for (const [ordinal, { id, ...lesson }] of wanted.entries()) {
    const values = { ...lesson, courseId, ordinal };
    const same = and(ofCourse, id ? eq(lessons.id, id) : sql`false`);
    const kept = await tx.update(lessons).set(values).where(same).returning({ id: lessons.id });
    if (kept.length === 0) await tx.insert(lessons).values(values);
  }
}

/** Creates the course, or replaces the one with `id`. */
export function saveCourse(
  db: Database,
  { lessons: wanted, ...course }: CourseInput & Partial<Pick<CourseRow, "sample" | "createdAt">>,
  id?: string,
): Promise<FullCourse> {
  return db.transaction(async (tx) => {
    const [saved] = await (id
      ? tx.update(courses).set(course).where(eq(courses.id, id)).returning()
      : tx.insert(courses).values(course).returning());
    await replaceLessons(tx, found(saved).id, wanted);
    return readOutline(tx, saved.id);
  });
}

export async function deleteCourse(db: Database, id: string): Promise<void> {
  await foundRow(db.delete(courses).where(eq(courses.id, id)).returning());
}
