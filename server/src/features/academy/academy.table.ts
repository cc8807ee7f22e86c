import { COURSE_STAGES } from "@hotel-invest/common/academy";
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { created, instant, randomId } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";

export const courses = pgTable(
  "courses",
  {
    ...randomId,
    title: text().notNull(),
    teacher: text().notNull().default(""),
    description: text().notNull().default(""),
    stage: text({ enum: COURSE_STAGES }).notNull(),
    locked: boolean().notNull().default(false),
    sample: boolean().notNull().default(false),
    ...created,
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.stage, table.createdAt, table.id),
  ],
);

/** The bytes are in the data folder, under the id. */
export const videos = pgTable("videos", { ...randomId, ...created });

export const lessons = pgTable(
  "lessons",
  {
    ...randomId,
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: "cascade" }),
    ordinal: integer().notNull(),
    title: text().notNull(),
    videoId: uuid()
      .notNull()
      .references(() => videos.id),
    seconds: integer().notNull(),
  },
  (table) => [index().on(table.courseId, table.ordinal), index().on(table.videoId)],
);

export const lessonProgress = pgTable(
  "lesson_progress",
  {
    ...owned,
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id, { onDelete: "cascade" }),
    positionSec: integer().notNull(),
    finished: boolean().notNull().default(false),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.lessonId] }), index().on(table.lessonId)],
);
