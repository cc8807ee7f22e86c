import { defineStrings } from "@/i18n";

export const frameStrings = defineStrings({
  en: {
    tabs: {
      index: "Home",
      listings: "Listings",
      evaluate: "Evaluate",
      messages: "Messages",
      me: "Me",
    },
    notFound: "Page not found",
    notFoundHint: "The link may be old or mistyped.",
    goHome: "Go to Home",
  },
  zh: {
    tabs: { index: "首页", listings: "项目", evaluate: "选址", messages: "消息", me: "我的" },
    notFound: "页面不存在",
    notFoundHint: "链接可能已失效或输入有误。",
    goHome: "回到首页",
  },
});
