import { idParamsSchema } from "@hotel-invest/common";
import { surveyEditSchema } from "@hotel-invest/common/forecast";
import { reportSummarySchema } from "@hotel-invest/common/report";
import { z } from "zod";
import { route } from "../../http/route.ts";
import { editSurvey, surveyPhotoUrls } from "./survey.service.ts";

export const surveyRoutes = [
  route(
    {
      method: "patch",
      path: "/site-reports/:id/survey",
      summary: "Change one rival in a report's survey, keeping what other phones entered",
      access: "user",
      params: idParamsSchema,
      body: surveyEditSchema,
      reply: reportSummarySchema,
    },
    ({ user, params, body }, services) => editSurvey(services, user.id, params.id, body),
  ),
  route(
    {
      method: "get",
      path: "/site-reports/:id/survey-photos",
      summary: "Signed URLs for a survey's photos, by their ids",
      access: "user",
      params: idParamsSchema,
      reply: z.record(z.string(), z.string()),
    },
    ({ user, params }, services) => surveyPhotoUrls(services, user.id, params.id),
  ),
];
