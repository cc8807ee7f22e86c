import type { AppEndpoint } from "@hotel-invest/common";
import type { Feature, Route } from "../http/services.ts";
import { abuseReportsFeature } from "./abuse-reports/abuse-reports.feature.ts";
import { academyFeature } from "./academy/academy.feature.ts";
import { accountsFeature } from "./accounts/accounts.feature.ts";
import { backtestFeature } from "./backtest/backtest.feature.ts";
import { brandsFeature } from "./brands/brands.feature.ts";
import { clientsFeature } from "./clients/clients.feature.ts";
import { conversationsFeature } from "./conversations/conversations.feature.ts";
import { creditsFeature } from "./credits/credits.feature.ts";
import { directoryFeature } from "./directory/directory.feature.ts";
import { eventsFeature } from "./events/events.feature.ts";
import { favouritesFeature } from "./favourites/favourites.feature.ts";
import { geoFeature } from "./geo/geo.feature.ts";
import { healthFeature } from "./health/health.feature.ts";
import { importsFeature } from "./imports/imports.feature.ts";
import { industryFeature } from "./industry/industry.feature.ts";
import { listingsFeature } from "./listings/listings.feature.ts";
import { mallFeature } from "./mall/mall.feature.ts";
import { memoLinksFeature } from "./memo-links/memo-links.feature.ts";
import { newsFeature } from "./news/news.feature.ts";
import { operationsFeature } from "./operations/operations.feature.ts";
import { publishingFeature } from "./publishing/publishing.feature.ts";
import { roiFeature } from "./roi/roi.feature.ts";
import { siteReportsFeature } from "./site-reports/site-reports.feature.ts";
import { uploadsFeature } from "./uploads/uploads.feature.ts";

const all = [
  abuseReportsFeature,
  academyFeature,
  accountsFeature,
  backtestFeature,
  brandsFeature,
  clientsFeature,
  creditsFeature,
  directoryFeature,
  eventsFeature,
  favouritesFeature,
  geoFeature,
  healthFeature,
  importsFeature,
  industryFeature,
  listingsFeature,
  mallFeature,
  memoLinksFeature,
  newsFeature,
  operationsFeature,
  // After listings and the mall, since its sample is about theirs.
  conversationsFeature,
  publishingFeature,
  roiFeature,
  siteReportsFeature,
  uploadsFeature,
] as const;

type EndpointOf<R> =
  R extends Route<infer Method extends string, infer Path extends `/${string}`>
    ? `${Uppercase<Method>} ${Path}`
    : never;
type Unserved = Exclude<AppEndpoint, EndpointOf<(typeof all)[number]["routes"][number]>>;

/**
 * Fails to compile if the app lists a call that no route serves. A feature's routes count only if
 * it is declared with `satisfies Feature`, which keeps their paths in its type.
 */
export const features: [Unserved] extends [never] ? Feature[] : { noRouteFor: Unserved } = [...all];
