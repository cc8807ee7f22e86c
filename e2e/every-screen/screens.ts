/** Every screen's address. `:NAME` stands for the id of that piece of content. */
import { MARKUP } from "./content.ts";

export interface Screen {
  path: string;
  /** A guest sees something else here. */
  guest?: boolean;
  /** It shows text that a person wrote. */
  markup?: boolean;
  /** It quotes requests as they were sent, in any language. */
  verbatim?: boolean;
}

const [guest, markup] = [true, true];

export const APP_SCREENS: Screen[] = [
  { path: "/", markup },
  { path: "/listings", markup },
  { path: "/evaluate" },
  { path: "/evaluate/site?lat=31.24&lng=121.49" },
  { path: `/evaluate?lat=31.24&lng=121.49&label=${encodeURIComponent(MARKUP)}`, guest, markup },
  { path: "/messages", guest, markup },
  { path: "/me", guest, markup },
  { path: "/reports", guest, markup },
  { path: "/reports/:report", guest, markup },
  { path: "/reports/:cityReport" },
  { path: "/reports/:report/plan" },
  { path: "/reports/:report/indicators" },
  { path: "/reports/:report/forecast" },
  { path: "/reports/:report/map" },
  { path: "/reports/:report/again" },
  { path: "/reports/:report/changes" },
  { path: "/reports/:report/survey" },
  { path: "/reports/:report/rival" },
  { path: "/reports/compare?ids=:report,:otherReport", markup },
  { path: "/membership", guest },
  { path: "/credit-history" },
  { path: "/profile" },
  { path: "/settings", guest },
  { path: "/listing/:listing", markup },
  { path: "/publish", guest },
  { path: "/my-listings", markup },
  { path: "/favourites", markup },
  { path: "/chat/:chat", markup },
  { path: "/mall", markup },
  { path: "/mall/:item", markup },
  { path: "/my-shop" },
  { path: "/my-shop/item" },
  { path: "/industry" },
  { path: "/city-table" },
  { path: "/brands" },
  { path: "/brands/:brand" },
  { path: "/brand-match" },
  { path: "/roi" },
  { path: "/scenarios", markup },
  { path: "/operations", guest, markup },
  { path: "/operations/new" },
  { path: "/operations/:entry", markup },
  { path: "/operations/:entry/edit" },
  { path: "/clients", guest, markup },
  { path: "/clients/:search", markup },
  { path: "/academy" },
  { path: "/academy/:course", guest },
  { path: "/events", markup },
  { path: "/events/:event", guest, markup },
  { path: "/news", markup },
  { path: "/news/:article", markup },
  { path: "/+not-found" },
];

export const GUEST_SCREENS: Screen[] = [
  { path: "/sign-in" },
  ...APP_SCREENS.filter((screen) => screen.guest).map(({ path }) => ({ path })),
];

export const CONSOLE_PAGES: Screen[] = [
  { path: "listings", markup },
  { path: "reports", markup },
  { path: "mall-items", markup },
  { path: "imports" },
  { path: "imports/create" },
  { path: "hotels" },
  { path: "publishing" },
  { path: "coverage" },
  { path: "brands" },
  { path: "brands/create" },
  { path: "brands/:brand" },
  { path: "courses" },
  { path: "courses/create" },
  { path: "courses/:course" },
  { path: "events", markup },
  { path: "events/create" },
  { path: "events/:event", markup },
  { path: "articles", markup },
  { path: "articles/create" },
  { path: "articles/:article" },
  { path: "users", markup },
  { path: "users/:user/show", markup },
  { path: "products" },
  { path: "products/credit-1" },
  { path: "audit", markup, verbatim: true },
];
