/** Invented courses for every stage. All their lessons play one short generated clip. */
import { createReadStream } from "node:fs";
import { join } from "node:path";
import type { CourseStage } from "@hotel-invest/common/academy";
import type { Services } from "../../http/services.ts";
import { ASSETS_DIR } from "../../paths.ts";
import { saveCourse } from "./courses.service.ts";
import { storeVideo } from "./videos.service.ts";

const CLIP_SECONDS = 30;

const COURSES: { stage: CourseStage; title: string; locked: boolean; lessons: string[] }[] = [
  {
    stage: "exit",
    title: "酒店转让估值与退出",
    locked: true,
    lessons: ["何时该退出", "转让费怎么估", "交割清单"],
  },
  {
    stage: "manage",
    title: "收益管理入门",
    locked: false,
    lessons: ["读懂经营日报", "淡旺季定价", "渠道与佣金"],
  },
  {
    stage: "build",
    title: "筹建造价与工期控制",
    locked: false,
    lessons: ["排房与单房造价", "消防与证照", "开业倒排计划"],
  },
  {
    stage: "finance",
    title: "合伙与融资结构设计",
    locked: true,
    lessons: ["股权怎么分", "经营贷与融资租赁", "分红与退出条款"],
  },
  {
    stage: "invest",
    title: "选址与投资测算",
    locked: false,
    lessons: ["看懂商圈", "估算房价与出租率", "倒推租金上限", "回本周期"],
  },
];

export async function loadSampleCourses(services: Services): Promise<void> {
  const videoId = await storeVideo(
    services,
    createReadStream(join(ASSETS_DIR, "sample-lesson.mp4")),
  );
  for (const [index, { lessons, ...course }] of COURSES.entries()) {
    await saveCourse(services.db, {
      ...course,
      teacher: "示例讲师",
      description: `本课程依次讲解：${lessons.join("、")}。示例课程的每一课都播放同一段演示视频。`,
      lessons: lessons.map((title) => ({ title, videoId, seconds: CLIP_SECONDS })),
      sample: true,
      createdAt: new Date(Date.now() - (COURSES.length - index) * 60_000).toISOString(),
    });
  }
}
