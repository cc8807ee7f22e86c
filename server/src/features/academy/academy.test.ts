import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { ASSETS_DIR } from "../../paths.ts";
import { inDays } from "../../test/content.ts";
import { startTestServer } from "../../test/server.ts";
import { lessonProgress, videos } from "./academy.table.ts";

let server, operator, learner, clip, videoId;
const upload = (bytes) => operator.post("/admin/videos", bytes);
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUp({ operator: true });
  learner = await server.signUp();
  clip = await readFile(join(ASSETS_DIR, "sample-lesson.mp4"));
  videoId = (await upload(clip)).body.id;
});
afterAll(() => server.stop());

async function publish(fields) {
  const lessons = ["One", "Two"].map((title) => ({ title, videoId, seconds: 300 }));
  return (
    await operator.post("/admin/courses", { title: "Sites", stage: "invest", lessons, ...fields })
  ).body;
}
const urlsFor = async (user, { id }) =>
  (await user.get(`/courses/${id}`)).body.lessons.map(({ videoUrl }) => videoUrl);
const fetchVideo = (url, headers) => server.guest.get(url.replace("/api", ""), undefined, headers);
const save = (user, course, index, positionSec) =>
  user.put("/progress", { courseId: course.id, lessonId: course.lessons[index].id, positionSec });
const storedFiles = () => readdir(join(server.storage.dataDir, "videos"));

test("guests read outlines by stage, with nothing to play", async () => {
  const course = await publish({ stage: "exit" });
  await publish();
  const { items } = (await server.guest.get("/courses?stage=exit")).body;
  expect(items).toMatchObject([{ id: course.id, lessons: [{ title: "One" }, { title: "Two" }] }]);
  expect(JSON.stringify(items)).not.toContain(videoId);
  expect(await urlsFor(server.guest, course)).toEqual([null, null]);
});

test("a locked course plays only for members", async () => {
  const course = await publish({ locked: true });
  const member = await server.signUp({ passes: ["member"] });
  expect(await urlsFor(learner, course)).toEqual([null, null]);
  expect((await save(learner, course, 0, 5)).status).toBe(402);
  expect((await fetchVideo((await urlsFor(member, course))[0])).body).toEqual(clip);
});

test("a video is served by Range", async () => {
  const [url] = await urlsFor(learner, await publish());
  const start = await fetchVideo(url, { range: "bytes=0-1" });
  expect(start).toMatchObject({ status: 206, body: clip.subarray(0, 2) });
  expect(start.headers.get("content-range")).toBe(`bytes 0-1/${clip.length}`);
  expect((await fetchVideo(url, { range: "bytes=100-" })).body).toEqual(clip.subarray(100));
  expect((await fetchVideo(url, { range: "bytes=-100" })).body).toEqual(clip.subarray(-100));
  expect((await fetchVideo(url, { range: `bytes=${clip.length}-` })).status).toBe(416);
});

test("a video URL works only as signed, and for two hours at most", async () => {
  const [url] = await urlsFor(learner, await publish());
  const other = (await upload(clip)).body.id;
  for (const altered of [
    url.split("?")[0],
    url.replace("expires=", "expires=1"),
    url.replace(videoId, other),
  ]) {
    expect((await fetchVideo(altered)).status).toBe(404);
  }
  const later = vi.spyOn(Date, "now").mockReturnValue(Date.now() + 2 * 3_600_000 + 1000);
  const { status } = await fetchVideo(url).finally(() => later.mockRestore());
  expect(status).toBe(404);
});

test("a file that isn't an MP4 is refused and not kept", async () => {
  const before = await storedFiles();
  for (const bytes of [Buffer.from("<html>not a video</html>"), Buffer.alloc(0)]) {
    expect(await upload(bytes)).toMatchObject({
      status: 400,
      body: { fields: { video: "This is not an MP4 video" } },
    });
  }
  expect(await storedFiles()).toEqual(before);
  const lessons = [{ title: "One", videoId: learner.id, seconds: 5 }];
  expect((await publish({ lessons })).fields).toEqual({
    "lessons.0.videoId": "Upload this video again",
  });
});

test("progress is each learner's own, and survives reordering the lessons", async () => {
  const course = await publish();
  await save(learner, course, 0, 40);
  await save(learner, course, 0, 120);
  await save(learner, course, 1, 999);
  const positions = async (user) =>
    (await user.get(`/progress?courseId=${course.id}`)).body.items.map(
      ({ positionSec }) => positionSec,
    );
  expect(await positions(learner)).toEqual([120, 300]);
  expect(await positions(operator)).toEqual([]);

  const lessons = [{ title: "New", videoId, seconds: 9 }, course.lessons[0]];
  const edited = (await operator.put(`/admin/courses/${course.id}`, { ...course, lessons })).body;
  expect(edited.lessons).toMatchObject([{ title: "New" }, { id: course.lessons[0].id }]);
  expect(await positions(learner)).toEqual([120]);
  expect((await save(learner, course, 1, 5)).status).toBe(404);
});

test("deleting a course clears old videos that no lesson uses", async () => {
  const own = (await upload(clip)).body.id;
  const course = await publish({ lessons: [{ title: "Only", videoId: own, seconds: 5 }] });
  await server.db.update(videos).set({ createdAt: inDays(-2) });
  const fresh = (await upload(clip)).body.id;
  await operator.delete(`/admin/courses/${course.id}`);
  expect((await storedFiles()).sort()).toEqual([videoId, fresh].sort());
});

test("deleting an account erases its progress", async () => {
  const before = await server.db.$count(lessonProgress);
  const leaver = await server.signUp();
  expect((await save(leaver, await publish(), 0, 7)).status).toBe(200);
  await leaver.delete("/me");
  expect(await server.db.$count(lessonProgress)).toBe(before);
});
