import { readdirSync } from "node:fs";
import { ROUTES } from "./routes";

test("the route constants name exactly the screens in app/", () => {
  const screens = readdirSync(`${__dirname}/../../app`, { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !/_layout|\+/.test(file))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "") || "/");
  const named = Object.values(ROUTES).map((to) => (typeof to === "string" ? to : to("1").pathname));
  expect(named.sort()).toEqual(screens.sort());
});
