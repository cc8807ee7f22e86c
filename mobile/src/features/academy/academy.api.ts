import { pathPart, type Page } from "@hotel-invest/common";
import type { Course, CourseStage, Progress, ProgressInput } from "@hotel-invest/common/academy";
import { api, cursorPaging } from "@/redux/api";

export const academyApi = api.enhanceEndpoints({ addTagTypes: ["Progress"] }).injectEndpoints({
  endpoints: (build) => ({
    courses: build.infiniteQuery<Page<Course>, CourseStage | null, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: stage, pageParam }) => ({
        url: "/courses",
        params: { stage, cursor: pageParam },
      }),
    }),
    // A membership unlocks its videos.
    course: build.query<Course, string>({
      query: (id) => `/courses/${pathPart(id)}`,
      providesTags: ["Entitlements"],
    }),
    courseProgress: build.query<Page<Progress>, string>({
      query: (courseId) => ({ url: "/progress", params: { courseId } }),
      providesTags: ["Progress"],
    }),
    saveProgress: build.mutation<Progress, ProgressInput>({
      query: (data) => ({ url: "/progress", method: "PUT", data, paywall: false }),
      invalidatesTags: ["Progress"],
    }),
  }),
});

export const { useCoursesInfiniteQuery, useCourseQuery, useCourseProgressQuery } = academyApi;
