import type { ConsoleSection } from "../section.ts";
import { auditSection } from "./audit/audit.section.tsx";
import { brandsSection } from "./brands/brands.section.tsx";
import { listingsSection } from "./listings/listings.section.tsx";
import { productsSection } from "./products/products.section.tsx";
import { usersSection } from "./users/users.section.tsx";

export const sections: ConsoleSection[] = [
  auditSection,
  brandsSection,
  listingsSection,
  productsSection,
  usersSection,
];
