/** `npm run build [-- app|console]` */
import { BUILD_NAMES, buildIfStale } from "./web-builds.ts";

const asked = process.argv.slice(2);
const names = BUILD_NAMES.filter((name) => asked.length === 0 || asked.includes(name));
await Promise.all(names.map(buildIfStale));
