import { idParamsSchema, pageSchema } from "@hotel-invest/common";
import {
  courseQuerySchema,
  courseSchema,
  progressInputSchema,
  progressSchema,
} from "@hotel-invest/common/academy";
import { wholeList } from "../../http/paging.ts";
import { route } from "../../http/route.ts";
import { listCourses, mayWatch, readOutline, withVideos } from "./courses.service.ts";
import { listProgress, saveProgress } from "./progress.service.ts";

export const academyRoutes = [
  route(
    {
      method: "get",
      path: "/courses",
      summary: "Course outlines, latest first",
      access: "guest",
      query: courseQuerySchema,
      reply: pageSchema(courseSchema),
    },
    ({ query }, { db }) => listCourses(db, query),
  ),
  route(
    {
      method: "get",
      path: "/courses/:id",
      summary: "A course, with video URLs if the caller may watch it",
      access: "guest",
      params: idParamsSchema,
      reply: courseSchema,
    },
    async ({ params, user }, services) => {
      const course = await readOutline(services.db, params.id);
      const admitted = user && (await mayWatch(services.db, course, user.id));
      return admitted ? withVideos(services, course) : course;
    },
  ),
  route(
    {
      method: "get",
      path: "/progress",
      summary: "Own position in each started lesson of a course",
      access: "user",
      query: progressInputSchema.pick({ courseId: true }),
      reply: pageSchema(progressSchema),
    },
    async ({ query, user }, { db }) => wholeList(await listProgress(db, user.id, query.courseId)),
  ),
  route(
    {
      method: "put",
      path: "/progress",
      summary: "Save own position in a lesson",
      access: "user",
      body: progressInputSchema,
      reply: progressSchema,
    },
    ({ body, user }, { db }) => saveProgress(db, user.id, body),
  ),
];
