import { defineStrings } from "@/i18n";

export const favouriteStrings = defineStrings({
  en: {
    title: "Favourites",
    favourite: "Favourite",
    unfavourite: "Remove from favourites",
    follow: "Follow",
    unfollow: "Unfollow",
    kind: "Kind",
    kinds: { listing: "Listings", brand: "Brands", course: "Courses", company: "Companies" },
    inReview: "Being reviewed",
    gone: "No longer available",
    signIn: "Your favourites are kept with your account.",
    empty: "Nothing here yet",
    emptyHint: "Tap the heart on anything that you want to come back to.",
    browse: "Browse",
  },
  zh: {
    title: "我的收藏",
    favourite: "收藏",
    unfavourite: "取消收藏",
    follow: "关注",
    unfollow: "取消关注",
    kind: "类别",
    kinds: { listing: "项目", brand: "品牌", course: "课程", company: "企业" },
    inReview: "正在审核",
    gone: "内容已不存在",
    signIn: "收藏的内容会保存在您的账号中。",
    empty: "还没有收藏",
    emptyHint: "点一下爱心，就能在这里再次找到它。",
    browse: "去看看",
  },
});
