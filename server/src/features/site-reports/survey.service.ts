/** A report's survey, and the photos that go when it does. */
import {
  surveyedRivalSchema,
  surveySchema,
  withSurveyEdit,
  type Survey,
  type SurveyEdit,
} from "@hotel-invest/common/forecast";
import type { ReportSummary } from "@hotel-invest/common/report";
import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { removeDiscardedFiles } from "../../db/discarded-files.ts";
import { foundRow } from "../../http/errors.ts";
import { validate } from "../../http/route.ts";
import type { Services } from "../../http/services.ts";
import { publicPhotoUrl, signedPhotoUrl } from "../uploads/photo-urls.ts";
import { discardUnusedPhotos, ownUploadIds } from "../uploads/uploads.service.ts";
import { changeReport, ownReport } from "./site-reports.service.ts";
import { siteReports } from "./site-reports.table.ts";

type SurveyRow = { survey: Survey | null };
const SURVEY = { survey: siteReports.survey };

const photosIn = (rows: SurveyRow[]): string[] =>
  rows.flatMap(({ survey }) => survey?.rivals.flatMap(({ photoIds }) => photoIds) ?? []);

export const surveyPhotosOf = async (db: Database, userId: string): Promise<string[]> =>
  photosIn(await db.select(SURVEY).from(siteReports).where(eq(siteReports.userId, userId)));

/** For whatever may change or delete a survey: new photos must be the user's, and dropped ones go. */
export async function withSurveyLocked<Result>(
  services: Services,
  userId: string,
  id: string,
  change: (tx: Database, survey: Survey | null) => Promise<Result>,
): Promise<Result> {
  const result = await services.db.transaction(async (tx) => {
    const read = (): Promise<SurveyRow[]> =>
      tx.select(SURVEY).from(siteReports).where(ownReport(userId, id)).for("update");
    const row = await foundRow(read());
    const changed = await change(tx, row.survey);
    const [before, after] = [photosIn([row]), photosIn(await read())];
    const added = after.filter((photo) => !before.includes(photo));
    await ownUploadIds(tx, userId, added.map(publicPhotoUrl), "survey");
    const dropped = before.filter((photo) => !after.includes(photo));
    await discardUnusedPhotos({ ...services, db: tx }, userId, dropped);
    return changed;
  });
  await removeDiscardedFiles(services.db, services.config.dataDir);
  return result;
}

export function editSurvey(
  services: Services,
  userId: string,
  id: string,
  edit: SurveyEdit,
): Promise<ReportSummary> {
  const { hotel, set, visits = [] } = edit;
  validate(surveyedRivalSchema, {
    excluded: false,
    note: "",
    photoIds: [],
    ...hotel,
    ...set,
    visits,
  });
  return withSurveyLocked(services, userId, id, (tx, survey) =>
    changeReport(tx, userId, id, {
      survey: validate(surveySchema, withSurveyEdit(survey, edit)),
    }),
  );
}

export async function surveyPhotoUrls(
  { db, secret }: Services,
  userId: string,
  id: string,
): Promise<Record<string, string>> {
  const row = await foundRow(db.select(SURVEY).from(siteReports).where(ownReport(userId, id)));
  return Object.fromEntries(photosIn([row]).map((photo) => [photo, signedPhotoUrl(secret, photo)]));
}
