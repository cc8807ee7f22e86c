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
    crashed: "Something went wrong",
    crashedHint: "This screen couldn't be shown.",
    tryAgain: "Try again",
    goHome: "Go to Home",
    notLoaded: "Not loaded yet",
    notLoadedHint: "This screen couldn't be downloaded. Check your connection, then reload.",
    reload: "Reload",
    storageFull: "This device's storage is full",
    storageFullHint:
      "Free some space before closing the app. Until then, what is unsent or unconfirmed can be lost, and new reports won't open offline.",
  },
  zh: {
    tabs: { index: "首页", listings: "项目", evaluate: "选址", messages: "消息", me: "我的" },
    notFound: "页面不存在",
    notFoundHint: "链接可能已失效或输入有误。",
    crashed: "出错了",
    crashedHint: "此页面无法显示。",
    tryAgain: "重试",
    goHome: "回到首页",
    notLoaded: "尚未加载",
    notLoadedHint: "此页面未能下载。请检查网络后重新加载。",
    reload: "重新加载",
    storageFull: "设备存储空间已满",
    storageFullHint:
      "请先清理空间再关闭应用，否则未发送的内容和未确认的购买可能丢失，新报告也无法离线查看。",
  },
});
