/** Where the files that ship with the server are. */
import { fileURLToPath } from "node:url";

// Two folders below the package root, both as source and as the bundle in `server/dist`.
const fromRoot = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot("server/drizzle");
export const ASSETS_DIR = fromRoot("server/assets");
export const WORKBOOK_READER = fromRoot("server/threads/read-workbook.mjs");
export const APP_BUILD_DIR = fromRoot("mobile/dist");
export const CONSOLE_BUILD_DIR = fromRoot("admin/dist");
