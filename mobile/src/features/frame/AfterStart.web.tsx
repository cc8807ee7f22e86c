import { usePathname } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useSelector } from "react-redux";
import { api } from "@/redux/api";
import { STARTED } from "@/services/late-code";
import { ROUTES } from "@/services/routes";

const LONGEST_WAIT_MS = 3000;
const PAINT_MS = 300;
/** These screens open without the code of the others. */
const OPEN_ALONE: string[] = [ROUTES.home, ROUTES.evaluate];

function selectAllAnswered(state: { api: ReturnType<typeof api.reducer> }): boolean {
  const queries = Object.values(state[api.reducerPath].queries);
  return queries.length > 0 && queries.every((query) => query?.status !== "pending");
}

/** Holds back the rest of the app's code until the first screen is filled, or the user moves on. */
export function AfterStart(): ReactNode {
  const [background, setBackground] = useState<ReactNode>();
  const [answered, path] = [useSelector(selectAllAnswered), usePathname()];
  const [firstPath] = useState(path);
  const mayWait = path === firstPath && OPEN_ALONE.includes(path);
  const wait = !mayWait ? 0 : answered ? PAINT_MS : LONGEST_WAIT_MS;
  useEffect(() => {
    if (background) return;
    const timer = setTimeout(() => {
      dispatchEvent(new Event(STARTED));
      import("./Background").then(
        ({ Background }) => setBackground(<Background />),
        () => undefined,
      );
    }, wait);
    return () => clearTimeout(timer);
  }, [wait, background]);
  return background;
}
