import { pathPart } from "@hotel-invest/common";
import { api } from "@/redux/api";

export const { useLazySurveyPhotosQuery, useSurveyPhotosQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    surveyPhotos: build.query<Partial<Record<string, string>>, string>({
      query: (id) => `/site-reports/${pathPart(id)}/survey-photos` as const,
      keepUnusedDataFor: 0,
    }),
  }),
});
