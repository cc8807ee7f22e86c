import type { ConsoleSection } from "../section.ts";
import { articlesSection } from "./articles/articles.section.tsx";
import { auditSection } from "./audit/audit.section.tsx";
import { brandsSection } from "./brands/brands.section.tsx";
import { coursesSection } from "./courses/courses.section.tsx";
import { coverageSection } from "./coverage/coverage.section.tsx";
import { eventsSection } from "./events/events.section.tsx";
import { hotelsSection } from "./hotels/hotels.section.tsx";
import { importsSection } from "./imports/imports.section.tsx";
import { listingsSection } from "./listings/listings.section.tsx";
import { mallSection } from "./mall/mall.section.tsx";
import { productsSection } from "./products/products.section.tsx";
import { publishingSection } from "./publishing/publishing.section.tsx";
import { usersSection } from "./users/users.section.tsx";

export const sections: ConsoleSection[] = [
  articlesSection,
  auditSection,
  brandsSection,
  coursesSection,
  coverageSection,
  eventsSection,
  hotelsSection,
  importsSection,
  listingsSection,
  mallSection,
  productsSection,
  publishingSection,
  usersSection,
];
