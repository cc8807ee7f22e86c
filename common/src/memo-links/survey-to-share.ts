import type { Survey } from "../forecast/index.ts";

export type SurveyChoices = Record<"notes" | "photos", boolean>;

/** Prices and counts always go with a memo, since its figures rest on them. The rest is a choice. */
export const surveyToShare = (survey: Survey | null, chosen: SurveyChoices): Survey | null =>
  survey && {
    rivals: survey.rivals.map((rival) => ({
      ...rival,
      note: chosen.notes ? rival.note : "",
      photoIds: chosen.photos ? rival.photoIds : [],
    })),
  };
