/** The closed lists, as Chinese booking sites, map services and hotel systems spell them. */
import { type Tier, TIERS } from "@hotel-invest/common";
import type { GUEST_VALUES, GuestDimension, PlaceKind } from "@hotel-invest/common/market";
import { type CellReader, choice, Fault } from "./cell.ts";

const tierWord = choice<Tier>({
  economy: "经济 快捷 经济连锁 平价 budget",
  midscale: "舒适 中档 中端 中高端 中高档 comfort midrange upper-midscale",
  upscale: "高档 高端 premium upper-upscale",
  luxury: "豪华 奢华 deluxe",
});

const CHINESE_DIGITS = "一二三四五";
const GRADE =
  /^(?:准|国家)?([1-5一二两三四五])(?:\.[05])?[ -]?(?:星级?|钻级?|stars?|diamonds?)?(?:及以下)?$/i;

function gradeOf(cell: string): number | undefined {
  if (/^[★⭐◆💎]{1,5}☆*$/u.test(cell)) return [...cell.replaceAll("☆", "")].length;
  const digit = GRADE.exec(cell)?.[1].replace("两", "二");
  return digit === undefined ? undefined : CHINESE_DIGITS.indexOf(digit) + 1 || Number(digit);
}

/** Up to two stars or diamonds is economy, three midscale, four upscale and five luxury. */
export const tier: CellReader<Tier> = (cell) => {
  const typed = cell.normalize("NFKC").replace(/\ufe0f|型?(?:酒店|宾馆)?$/g, "");
  if (/^(?:0|无星级?|未评级?|unrated)$/i.test(typed)) return null;
  const grade = gradeOf(typed);
  if (grade) return TIERS[Math.max(0, grade - 2)];
  // Booking sites write two names for one tier, as in 三星级/舒适.
  const [first, ...others] = typed.split("/");
  if (others.length !== 1) return tierWord(typed, 0);
  const both = tier(first, 0);
  return both === tier(others[0], 0) ? both : tierWord(typed, 0);
};

export const hotelKind = choice({
  hotel: "酒店 宾馆 旅馆 饭店 招待所 度假村 酒店公寓 公寓式酒店 inn",
  homestay: "民宿 客栈 农家乐 家庭旅馆 bnb guesthouse",
});

export const hotelStatus = choice({
  open: "营业 营业中 在营 开业 已开业 正常 正常营业 运营中 operating",
  pipeline: "筹建 筹建中 在建 建设中 待开业 筹备 筹备中 即将开业 已签约 planned",
  closed: "停业 已停业 关闭 已关闭 关店 已关店 歇业 注销",
});

export const placeKind = choice<PlaceKind>({
  metro: "地铁站 地铁 轨道交通 轻轨站 subway metro-station",
  rail: "火车站 高铁站 铁路 railway train railway-station train-station",
  airport: "机场 飞机场",
  dining: "餐饮 餐厅 美食 餐饮服务 restaurant",
  landmark: "地标",
  hospital: "医院 综合医院 三甲医院",
  university: "高校 大学 高等院校 college",
  mall: "商场 购物中心 shopping-mall",
  office: "写字楼 办公楼 商务写字楼",
  convention: "会展中心 会展 展览馆 会议中心 expo",
  scenic: "景区 景点 风景名胜 attraction",
});

const yesOrNo = choice({
  yes: "是 true y 1 规划 规划中 在建 planned",
  no: "否 false n 0 已建成 已开通 运营中 open",
});

export const flag: CellReader<boolean> = (cell) => {
  const answer = yesOrNo(cell.replace(/\.0$/, ""), 0);
  return answer instanceof Fault ? answer : answer === "yes";
};

export const guestDimension = choice<GuestDimension>({
  origin: "客源地 客源 来源地 客源城市",
  purpose: "出行目的 目的",
  channel: "渠道 预订渠道",
  age: "年龄 年龄段",
  repeat: "回头客 复购 新老客",
});

const PLATFORMS = {
  携程: "携程网 携程旅行 携程旅行网 ctrip",
  美团: "美团网 美团酒店 meituan",
  飞猪: "飞猪旅行 fliggy",
  去哪儿: "去哪儿网 去哪儿旅行 去哪 qunar",
  同程: "同程网 同程旅行 同程旅游 同程艺龙",
  艺龙: "艺龙网 艺龙旅行 elong",
  抖音: "抖音团购 douyin",
  booking: "booking.com 缤客",
  agoda: "agoda.com 安可达",
};
export const platform = choice(PLATFORMS);

const OTHER_WORDS = "其他 其它 others";

export const GUEST_VALUE_READERS: {
  [Dimension in keyof typeof GUEST_VALUES]: CellReader<(typeof GUEST_VALUES)[Dimension][number]>;
} = {
  purpose: choice({
    business: "商务 商旅 差旅 出差 商务出差 公务 公差 会议 会展 培训",
    leisure: "休闲 旅游 度假 休闲旅游 观光 旅游观光 探亲访友 探亲 亲子",
    other: OTHER_WORDS,
  }),
  channel: choice({
    ota: `OTA ${Object.entries(PLATFORMS).flat().join(" ")}`,
    corporate: "协议 协议客 协议单位 协议客户 协议公司 公司协议 企业客户 企业 negotiated",
    member: "会员 官网 小程序 微信小程序 微信 公众号 app 官方app members",
    direct: "散客 上门 上门散客 前台散客 上门客 前台 直销 电话 walk-in",
    group: "团队 旅行团 旅游团 旅行社 会议团 groups",
    other: OTHER_WORDS,
  }),
  age: choice({
    "0-14": "0-14岁 14岁及以下",
    "15-24": "15-24岁",
    "25-34": "25-34岁",
    "35-44": "35-44岁",
    "45-59": "45-59岁",
    "60+": "60岁及以上 60岁以上 60以上 60-plus",
    other: OTHER_WORDS,
  }),
  repeat: choice({
    repeat: "回头客 老客 复购 是 yes true 1 returning",
    new: "新客 首次 否 no false 0 first",
    other: OTHER_WORDS,
  }),
};
