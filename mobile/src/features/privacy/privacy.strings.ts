import { defineStrings } from "@/i18n";

export const privacyStrings = defineStrings({
  en: {
    title: "Your privacy",
    intro: "Here is what the app collects, and why. Please read it before you start.",
    uses: {
      account: ["Phone number or e-mail", "To sign you in. Other users never see it."],
      position: [
        "Location",
        "To place the pin on a site, if you allow it. You can search instead.",
      ],
      content: [
        "Photos and text you send",
        "To keep your reports and plans, and to deliver your listings and messages.",
      ],
    },
    policy: "Privacy policy",
    terms: "Terms of use",
    agree: "Agree and continue",
    decline: "Decline and only browse",
  },
  zh: {
    title: "个人信息保护指引",
    intro: "以下是本应用收集的信息及用途，请在使用前阅读。",
    uses: {
      account: ["手机号或邮箱", "用于登录，不会向其他用户展示。"],
      position: ["位置信息", "经您允许后用于在地图上定位，您也可以改用搜索。"],
      content: ["您提交的照片和文字", "用于保存报告和测算，以及发布项目、发送消息。"],
    },
    policy: "隐私政策",
    terms: "用户协议",
    agree: "同意并继续",
    decline: "不同意，仅浏览",
  },
});
