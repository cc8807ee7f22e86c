import { backtestSchema } from "@hotel-invest/common/forecast";
import { route } from "../../http/route.ts";
import type { Feature } from "../../http/services.ts";
import { runBacktest } from "./backtest.service.ts";

const backtest = route(
  {
    method: "get",
    path: "/admin/backtest",
    summary: "The forecast's errors on held-out hotels and blocks, for each city",
    access: "operator",
    reply: backtestSchema,
  },
  async (_, { db, market }) => runBacktest(await market.view(), db),
);

export const backtestFeature = { routes: [backtest] } satisfies Feature;
