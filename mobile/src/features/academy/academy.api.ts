import { pathPart, type Page } from "@hotel-invest/common";
import type { Course, CourseStage, Progress } from "@hotel-invest/common/academy";
import { api, cursorPaging } from "@/redux/api";

const academyApi = api.enhanceEndpoints({ addTagTypes: ["Progress"] }).injectEndpoints({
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
  }),
});

export const { useCoursesInfiniteQuery, useCourseQuery, useCourseProgressQuery } = academyApi;
