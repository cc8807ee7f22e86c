/** What an investor saw on foot. It is private, and never enters market data. */
import { z } from "zod";
import { idSchema, textSchema } from "../api.schema.ts";
import { latSchema, lngSchema } from "../coordinates.ts";
import { fault } from "../faults.ts";
import { tierSchema } from "../tiers.ts";
import { MAX_PHOTOS } from "../uploads/index.ts";

export const SURVEY_LIMITS = { rivals: 60, visits: 60, photos: MAX_PHOTOS, rooms: 5000 };

const allDiffer = (keys: string[]): boolean => new Set(keys).size === keys.length;

export const visitSchema = z
  .object({
    date: z.iso.date().describe("The day on which the night began"),
    priceCents: z.int().min(100).max(10_000_000).nullable(),
    roomsTaken: z.int().min(0).max(SURVEY_LIMITS.rooms).nullable(),
  })
  .meta({ id: "SurveyVisit" });
export type Visit = z.infer<typeof visitSchema>;

/** A rival describes itself in full, so a survey outlives the report that it began on. */
export const rivalFieldsSchema = z.object({
  id: textSchema(1, 300).describe("Made from a listed hotel's name and position; else a UUID"),
  added: z.boolean().describe("The report didn't list it"),
  name: textSchema(1, 200),
  lat: latSchema,
  lng: lngSchema,
  brand: textSchema(1, 60).nullable(),
  tier: tierSchema.nullable(),
  rooms: z.int().min(1).max(SURVEY_LIMITS.rooms).nullable(),
  excluded: z.boolean().describe("It is no rival"),
  visits: z
    .array(visitSchema)
    .max(SURVEY_LIMITS.visits)
    .refine(
      (visits) => allDiffer(visits.map(({ date }) => date)),
      fault({ en: "A hotel has one visit for each date", zh: "同一酒店每个日期只能记录一次" }),
    ),
  note: textSchema(0, 2000),
  photoIds: z.array(idSchema).max(SURVEY_LIMITS.photos),
});

export const surveyedRivalSchema = rivalFieldsSchema
  .superRefine(({ rooms, visits }, context) => {
    visits.forEach(({ roomsTaken }, at) => {
      if (roomsTaken === null || roomsTaken <= (rooms ?? -1)) return;
      const message =
        rooms === null
          ? fault({ en: "Give the hotel's rooms first", zh: "请先填写酒店的客房数" })
          : fault({ en: "More than the hotel's rooms", zh: "不能多于酒店的客房数" });
      context.addIssue({ code: "custom", path: ["visits", at, "roomsTaken"], message });
    });
  })
  .meta({ id: "SurveyedRival" });
export type SurveyedRival = z.infer<typeof surveyedRivalSchema>;

export const surveySchema = z
  .object({
    rivals: z
      .array(surveyedRivalSchema)
      .max(SURVEY_LIMITS.rivals)
      .refine(
        (rivals) => allDiffer(rivals.map(({ id }) => id)),
        fault({ en: "A hotel is in the survey twice", zh: "调研中有重复的酒店" }),
      ),
  })
  .meta({ id: "Survey" });
export type Survey = z.infer<typeof surveySchema>;
