/** Names that people use and the boundaries lack. These lists and positions are model-labelled. */
import type { Point } from "@hotel-invest/common";

/** Former names, by the code of the city or district that has most of that land now. */
export const FORMER_NAMES: Record<string, string[]> = {
  110101: ["崇文区"],
  110102: ["宣武区"],
  120116: ["塘沽区", "汉沽区", "大港区"],
  310101: ["卢湾区", "南市区"],
  310106: ["闸北区"],
  320104: ["白下区"],
  320106: ["下关区"],
  320213: ["崇安区", "南长区", "北塘区"],
  320508: ["沧浪区", "平江区", "金阊区"],
  330102: ["江干区"],
  330105: ["下城区"],
  330212: ["江东区"],
  370116: ["莱芜市", "莱城区"],
  370211: ["胶南市", "西海岸新区"],
  420600: ["襄樊市"],
  430800: ["大庸市"],
  440103: ["芳村区"],
  440112: ["萝岗区"],
  510117: ["郫县"],
  530800: ["思茅市"],
  533401: ["中甸县"],
  610118: ["户县"],
};

/** Many counties have become districts or cities, and kept the rest of their name. */
export const asCountyOrCity = (name: string): string[] =>
  /^..[区市县]$/.test(name) ? ["县", "市"].map((rank) => name.slice(0, 2) + rank) : [];

export interface Zone extends Point {
  names: string[];
  nameEn: string;
}

const zone = (names: string, nameEn: string, lat: number, lng: number): Zone => ({
  names: names.split(" "),
  nameEn,
  lat,
  lng,
});

/** Development zones have no outline. Each position is a rough middle of its built-up part. */
export const ZONES: Zone[] = [
  zone("雄安新区 雄安", "Xiong'an", 39.05, 115.93),
  zone("两江新区", "Liangjiang", 29.64, 106.55),
  zone("苏州工业园区 苏州市工业园区 苏州园区", "Suzhou Industrial Park", 31.32, 120.72),
  zone("苏州高新区 苏州市高新区 苏州新区", "Suzhou New District", 31.3, 120.56),
  zone("天府新区", "Tianfu New Area", 30.42, 104.08),
  zone("成都高新区 成都市高新区", "Chengdu Hi-Tech Zone", 30.57, 104.06),
  zone("西咸新区", "Xixian New Area", 34.3, 108.76),
  zone("西安高新区 西安市高新区", "Xi'an Hi-Tech Zone", 34.21, 108.89),
  zone("曲江新区", "Qujiang New Area", 34.2, 108.98),
  zone("郑东新区", "Zhengdong", 34.77, 113.73),
  zone("郑州航空港区 航空港区", "Zhengzhou Airport Zone", 34.53, 113.84),
  zone("东湖高新区 东湖新技术开发区 光谷", "Optics Valley", 30.49, 114.42),
  zone("武汉经开区 武汉经济技术开发区", "Wuhan Development Zone", 30.49, 114.16),
  zone("临港新片区 临港新城", "Lingang", 30.9, 121.92),
  zone("南汇区", "Nanhui", 31.05, 121.76),
  zone("前海合作区 前海", "Qianhai", 22.53, 113.9),
  zone("横琴新区 横琴粤澳深度合作区", "Hengqin New Area", 22.13, 113.53),
  zone("北京经济技术开发区 北京经开区 亦庄开发区", "Beijing E-Town", 39.79, 116.51),
  zone("江北新区", "Jiangbei New Area", 32.14, 118.71),
  zone("湘江新区", "Xiangjiang New Area", 28.2, 112.9),
  zone("贵安新区", "Gui'an", 26.44, 106.48),
  zone("赣江新区", "Ganjiang New Area", 28.8, 115.91),
  zone("滇中新区", "Dianzhong", 25.07, 102.9),
  zone("兰州新区", "Lanzhou New Area", 36.5, 103.68),
  zone("金普新区", "Jinpu", 39.05, 121.78),
  zone("哈尔滨新区", "Harbin New Area", 45.8, 126.53),
  zone("长春新区", "Changchun New Area", 43.99, 125.39),
  zone("福州新区", "Fuzhou New Area", 25.9, 119.62),
  zone("舟山群岛新区", "Zhoushan New Area", 29.99, 122.21),
];

const IN_CHINESE: [RegExp, string][] = [
  [/\b(the )?bund\b/i, "上海外滩"],
  [/\b(the )?oriental pearl( tv)?( tower)?/i, "上海东方明珠"],
  [/\byu garden/i, "上海豫园"],
  [/\bdisney(land| resort)?/i, "迪士尼"],
  [/\bpeople'?s square/i, "人民广场"],
  [/\b(the )?forbidden city/i, "北京故宫"],
  [/\b(the )?summer palace/i, "北京颐和园"],
  [/\b(the )?temple of heaven/i, "北京天坛"],
  [/\b(the )?west lake/i, "西湖"],
  [/\bcanton tower/i, "广州塔"],
  [/\b(the )?yellow crane tower/i, "黄鹤楼"],
  [/\b(the )?terracotta (army|warriors)/i, "兵马俑"],
];

/** For the sights whose English name is not their pinyin. */
export const withChineseSights = (text: string): string =>
  IN_CHINESE.reduce((result, [english, chinese]) => result.replace(english, chinese), text);

const STATION = /(?:火车|高铁)?([东南西北]?)(?:火车|高铁)?站$/;

/** 杭州东站 is also 杭州火车东站 and 杭州东火车站. */
export const stationSpellings = (name: string): string[] => [
  ...new Set([
    name,
    ...["$1站", "火车$1站", "$1火车站"].map((form) => name.replace(STATION, form)),
  ]),
];
