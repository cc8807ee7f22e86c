import { defineStrings } from "@/i18n";

export const uploadStrings = defineStrings({
  en: {
    add: "Add photos",
    photo: (number: number) => `Photo ${number}`,
    remove: (number: number) => `Remove photo ${number}`,
    hint: (count: number, most: number) => `${count} of ${most}. The first is the cover.`,
    notAnImage: "That file is not a JPEG, PNG or WebP image",
    tooLarge: "A photo can be at most 10 MB and 50 megapixels",
    tooMany: (room: number) => `Only the first ${room} could be added`,
  },
  zh: {
    add: "添加照片",
    photo: (number) => `第 ${number} 张照片`,
    remove: (number) => `移除第 ${number} 张照片`,
    hint: (count, most) => `已选 ${count}/${most} 张，第一张为封面。`,
    notAnImage: "该文件不是 JPEG、PNG 或 WebP 图片",
    tooLarge: "每张照片不能超过 10 MB 和 5000 万像素",
    tooMany: (room) => `只能再添加 ${room} 张，其余未添加`,
  },
});
