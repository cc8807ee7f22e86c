/** A survey changes by small edits, so that two phones can fill in one without undoing each other. */
import { z } from "zod";
import { photoUrlsSchema, uploadIdOf } from "../uploads/index.ts";
import { rivalFieldsSchema, type Survey, type SurveyedRival, type Visit } from "./survey.schema.ts";

const hotelSchema = rivalFieldsSchema.omit({
  excluded: true,
  visits: true,
  note: true,
  photoIds: true,
});
const factsSchema = rivalFieldsSchema.omit({ id: true, added: true, visits: true, photoIds: true });

export const surveyEditSchema = z
  .object({
    hotel: hotelSchema.describe("Which rival, and how it starts if the survey lacks it"),
    set: factsSchema.partial().optional(),
    visits: rivalFieldsSchema.shape.visits
      .optional()
      .describe("Each replaces its date's visit. One with no figures removes it"),
    addPhotos: photoUrlsSchema.optional(),
    removePhotos: photoUrlsSchema.optional(),
    remove: z.boolean().optional().describe("Takes the rival out of the survey"),
  })
  .meta({ id: "SurveyEdit" });
export type SurveyEdit = z.infer<typeof surveyEditSchema>;

const isBlank = ({ priceCents, roomsTaken }: Visit): boolean =>
  priceCents === null && roomsTaken === null;

/** A photo that is still on the phone goes by its local URI. */
const photoIdOf = (url: string): string => (url.startsWith("/") ? uploadIdOf(url) : url);

function edited(rival: SurveyedRival, edit: SurveyEdit): SurveyedRival {
  const byDate = new Map(
    [...rival.visits, ...(edit.visits ?? [])].map((visit) => [visit.date, visit]),
  );
  const visits = [...byDate.values()]
    .filter((visit) => !isBlank(visit))
    .sort((a, b) => a.date.localeCompare(b.date));
  const photoIds = new Set([...rival.photoIds, ...(edit.addPhotos ?? []).map(photoIdOf)]);
  for (const url of edit.removePhotos ?? []) photoIds.delete(photoIdOf(url));
  const facts = { ...rival, ...edit.set };
  // One phone may have lowered the rooms below what another counted.
  const rooms = Math.max(facts.rooms ?? 0, ...visits.map(({ roomsTaken }) => roomsTaken ?? 0));
  return { ...facts, rooms: facts.rooms && rooms, visits, photoIds: [...photoIds] };
}

/** Safe to repeat. */
export function withSurveyEdit(survey: Survey | null, edit: SurveyEdit): Survey {
  const rivals = new Map(survey?.rivals.map((rival) => [rival.id, rival]));
  const { id } = edit.hotel;
  const blank = { ...edit.hotel, excluded: false, visits: [], note: "", photoIds: [] };
  if (edit.remove) rivals.delete(id);
  else rivals.set(id, edited(rivals.get(id) ?? blank, edit));
  return { rivals: [...rivals.values()] };
}

export const editOf = (rival: SurveyedRival): SurveyEdit => ({ hotel: hotelSchema.parse(rival) });

/** Only what differs, photos aside. Null if nothing does. */
export function editBetween(before: SurveyedRival, after: SurveyedRival): SurveyEdit | null {
  const changed = factsSchema.keyof().options.filter((fact) => before[fact] !== after[fact]);
  const visits = after.visits.filter((visit) => {
    const earlier = before.visits.find(({ date }) => date === visit.date);
    return earlier
      ? earlier.priceCents !== visit.priceCents || earlier.roomsTaken !== visit.roomsTaken
      : !isBlank(visit);
  });
  if (changed.length + visits.length === 0) return null;
  return {
    ...editOf(after),
    set: Object.fromEntries(changed.map((fact) => [fact, after[fact]])),
    visits,
  };
}
