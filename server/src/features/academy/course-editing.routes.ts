import { idParamsSchema, pageSchema } from "@hotel-invest/common";
import {
  courseInputSchema,
  courseQuerySchema,
  editableCourseSchema,
} from "@hotel-invest/common/academy";
import { route } from "../../http/route.ts";
import {
  deleteCourse,
  listCourses,
  readOutline,
  saveCourse,
  withVideos,
} from "./courses.service.ts";
import { sweepUnusedVideos } from "./videos.service.ts";

const all = { path: "/admin/courses", access: "operator" } as const;
const one = { path: "/admin/courses/:id", access: "operator", params: idParamsSchema } as const;
const saving = { body: courseInputSchema, reply: editableCourseSchema };

export const courseEditingRoutes = [
  route(
    {
      ...all,
      method: "get",
      summary: "Courses, latest first",
      query: courseQuerySchema,
      reply: pageSchema(editableCourseSchema),
    },
    ({ query }, { db }) => listCourses(db, query),
  ),
  route(
    { ...one, method: "get", summary: "A course with its videos", reply: editableCourseSchema },
    async ({ params }, services) => withVideos(services, await readOutline(services.db, params.id)),
  ),
  route(
    { ...all, ...saving, method: "post", summary: "Publish a course", status: 201 },
    ({ body }, { db }) => saveCourse(db, body),
  ),
  route(
    { ...one, ...saving, method: "put", summary: "Edit a course and its lessons" },
    async ({ params, body }, services) => {
      const course = await saveCourse(services.db, body, params.id);
      await sweepUnusedVideos(services);
      return course;
    },
  ),
  route({ ...one, method: "delete", summary: "Delete a course" }, async ({ params }, services) => {
    await deleteCourse(services.db, params.id);
    await sweepUnusedVideos(services);
  }),
];
