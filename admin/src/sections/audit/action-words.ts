import type { Wording } from "@hotel-invest/common";

/** By the path's last part, or else by the method. */
const VERBS: Partial<Record<string, Wording>> = {
  POST: { en: "Added", zh: "新增" },
  PUT: { en: "Changed", zh: "修改" },
  PATCH: { en: "Settled", zh: "处理" },
  DELETE: { en: "Deleted", zh: "删除" },
  approve: { en: "Approved", zh: "通过" },
  reject: { en: "Rejected", zh: "驳回" },
  cancel: { en: "Cancelled", zh: "取消" },
  undo: { en: "Undid", zh: "撤销" },
  revoke: { en: "Revoked", zh: "收回" },
  grants: { en: "Granted a purchase to", zh: "发放权益给" },
  suspension: { en: "Suspended or restored", zh: "停用或恢复" },
  publish: { en: "Published", zh: "发布" },
  withdraw: { en: "Withdrew", zh: "撤回" },
  restate: { en: "Restated", zh: "重述" },
};

const NOUNS: Partial<Record<string, Wording>> = {
  articles: { en: "an article", zh: "文章" },
  brands: { en: "a brand", zh: "品牌" },
  courses: { en: "a course", zh: "课程" },
  coverage: { en: "a city's coverage", zh: "城市覆盖" },
  events: { en: "an event", zh: "活动" },
  "import-files": { en: "a data file", zh: "数据文件" },
  imports: { en: "an import", zh: "数据导入" },
  listings: { en: "a listing", zh: "项目" },
  "mall-items": { en: "a mall item", zh: "商品" },
  products: { en: "a product", zh: "产品" },
  publishing: { en: "hotels' results", zh: "经营数据" },
  purchases: { en: "a purchase", zh: "权益" },
  reports: { en: "an abuse report", zh: "举报" },
  users: { en: "a user", zh: "用户" },
  videos: { en: "a video", zh: "视频" },
};

/** "POST /api/admin/listings/ID/approve" is "Approved a listing". */
export function actionWords(action: string): Wording {
  const [method, path] = action.split(" /api/admin/");
  const parts = path.split("/");
  const [verb, noun] = [VERBS[parts[parts.length - 1]] ?? VERBS[method], NOUNS[parts[0]]];
  return verb && noun
    ? { en: `${verb.en} ${noun.en}`, zh: verb.zh + noun.zh }
    : { en: action, zh: action };
}
