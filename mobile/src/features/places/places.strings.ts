import { defineStrings } from "@/i18n";

export const placeStrings = defineStrings({
  en: {
    search: "Search an address or landmark",
    matches: "Matching places",
    searching: "Searching…",
    noMatch: "Nothing found. Try a landmark or district close by, or tap the map to place the pin.",
    retry: "Retry",
    approximate: "approximate",
    precisions: { town: "Neighbourhood", district: "District centre", city: "City centre" },
    locate: "Use my location",
    noLocation: "Your location isn't available. Search an address, or tap the map.",
    map: "Map. Tap to place the pin.",
    tapToPlace: "Tap the map to place the pin.",
    tapToMove: "Tap the map to move the pin.",
    rough: "This position is only approximate. Tap the map where the site is.",
  },
  zh: {
    search: "搜索地址或地标",
    matches: "匹配的地点",
    searching: "正在搜索…",
    noMatch: "没有找到。可以试试附近的地标或区县，也可以点击地图选点。",
    retry: "重试",
    approximate: "大致位置",
    precisions: { town: "周边位置", district: "区县中心", city: "城市中心" },
    locate: "使用当前位置",
    noLocation: "无法获取当前位置。请搜索地址，或点击地图选点。",
    map: "地图，点击选点",
    tapToPlace: "点击地图选点。",
    tapToMove: "点击地图可调整位置。",
    rough: "目前只是大致位置，请在地图上点选具体位置。",
  },
});
