/** Invented monthly salons: past ones, open ones and a full one. */
import { nextChinaMidnight } from "@hotel-invest/common";
import type { Services } from "../../http/services.ts";
import { users } from "../accounts/accounts.table.ts";
import { events, registrations } from "./events.table.ts";

const HOUR_MS = 3_600_000;

const SALONS = [
  { inDays: -80, title: "县域市场的中端酒店机会", city: "510100", capacity: 40, taken: 28 },
  { inDays: -50, title: "存量物业改造与造价控制", city: "330100", capacity: 40, taken: 30 },
  { inDays: -20, title: "淡季收益管理实战", city: "440100", capacity: 30, taken: 26 },
  { inDays: 10, title: "酒店选址与租金谈判", city: "310000", capacity: 60, taken: 23 },
  { inDays: 40, title: "加盟品牌怎么选：闭门交流会", city: "110000", capacity: 20, taken: 20 },
  { inDays: 70, title: "酒店转让估值与退出", city: "440300", capacity: 50, taken: 6 },
];

const AGENDA = [
  "14:00 主题分享",
  "15:00 本地酒店市场数据解读",
  "16:00 投资案例拆解",
  "17:00 自由交流",
].join("\n");

export async function loadSampleEvents({ db }: Services): Promise<void> {
  const midnight = nextChinaMidnight(new Date()).getTime();
  const crowd = Math.max(...SALONS.map(({ taken }) => taken));
  const guests = await db
    .insert(users)
    .values(Array.from({ length: crowd }, (_, index) => ({ displayName: `示例嘉宾 ${index + 1}` })))
    .returning({ userId: users.id });
  for (const { inDays, taken, ...salon } of SALONS) {
    const [{ eventId }] = await db
      .insert(events)
      .values({
        ...salon,
        venue: "示例会议中心 3 层多功能厅",
        description: AGENDA,
        startsAt: new Date(midnight + (inDays * 24 + 14) * HOUR_MS).toISOString(),
        registeredCount: taken,
        sample: true,
      })
      .returning({ eventId: events.id });
    await db
      .insert(registrations)
      .values(
        guests
          .slice(0, taken)
          .map(({ userId }) => ({ userId, eventId, status: "registered" as const })),
      );
  }
}
