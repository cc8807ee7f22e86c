import { z } from "zod";
import { idSchema, instantSchema, pageQuerySchema, textSchema } from "../api.schema.ts";
import { fault } from "../faults.ts";
import type { Wording } from "../wording.ts";

export const COURSE_STAGES = ["invest", "finance", "build", "manage", "exit"] as const;
export type CourseStage = (typeof COURSE_STAGES)[number];

export const STAGE_LABELS: Record<CourseStage, Wording> = {
  invest: { en: "Invest", zh: "投资" },
  finance: { en: "Finance", zh: "融资" },
  build: { en: "Build", zh: "筹建" },
  manage: { en: "Manage", zh: "运营" },
  exit: { en: "Exit", zh: "退出" },
};

export const MAX_VIDEO_BYTES = 500 * 2 ** 20;
const MAX_LESSON_SECONDS = 6 * 3600;

const lessonInputSchema = z.object({
  /** Names a lesson that the course already has, so that progress in it is kept. */
  id: idSchema.nullish(),
  title: textSchema(1, 80),
  videoId: idSchema,
  seconds: z.int().min(1).max(MAX_LESSON_SECONDS),
});

export const courseInputSchema = z.object({
  title: textSchema(1, 80),
  teacher: textSchema(0, 60).default(""),
  description: textSchema(0, 2000).default(""),
  stage: z.enum(COURSE_STAGES),
  locked: z.boolean().default(false),
  lessons: z
    .array(lessonInputSchema)
    .min(1)
    .max(100)
    .refine(
      (lessons) => {
        const ids = lessons.flatMap(({ id }) => id ?? []);
        return new Set(ids).size === ids.length;
      },
      fault({ en: "A lesson appears twice", zh: "课时重复" }),
    ),
});
export type CourseInput = z.infer<typeof courseInputSchema>;

const lessonSchema = z.object({
  id: idSchema,
  title: z.string(),
  seconds: z.int(),
  /** Signed and short-lived. Null for guests, and for non-members in a locked course. */
  videoUrl: z.string().nullable(),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const courseSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    teacher: z.string(),
    description: z.string(),
    stage: z.enum(COURSE_STAGES),
    /** Whether watching needs a membership. */
    locked: z.boolean(),
    sample: z.boolean(),
    lessons: z.array(lessonSchema),
  })
  .meta({ id: "Course" });
export type Course = z.infer<typeof courseSchema>;

export const editableCourseSchema = courseSchema.extend({
  lessons: z.array(lessonSchema.extend({ videoId: idSchema })),
});

export const courseQuerySchema = pageQuerySchema.extend({
  stage: z.enum(COURSE_STAGES).optional(),
});
export type CourseQuery = z.infer<typeof courseQuerySchema>;

export const progressInputSchema = z.object({
  courseId: idSchema,
  lessonId: idSchema,
  positionSec: z.int().min(0).max(MAX_LESSON_SECONDS),
  /** Whether the end has ever been reached. Once true, it stays so. */
  finished: z.boolean().optional(),
});
export type ProgressInput = z.infer<typeof progressInputSchema>;

export const progressSchema = progressInputSchema
  .extend({ userId: idSchema, updatedAt: instantSchema })
  .meta({ id: "Progress" });
export type Progress = z.infer<typeof progressSchema>;

/** People stop at the closing titles, so the last 2% doesn't count. */
export const finishingSecond = ({ seconds }: { seconds: number }): number =>
  Math.ceil(seconds * 0.98);
