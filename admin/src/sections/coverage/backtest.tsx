/** The forecast's errors on held-out hotels. They load apart from the list, since they can take a while. */
import { formatNumber } from "@hotel-invest/common";
import { FEWEST_TRIALS, type Backtest, type BacktestScores } from "@hotel-invest/common/forecast";
import { Alert, Typography } from "@mui/material";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";

const points = (share: number): string => formatNumber(share * 100, 1);
const percent = (share: number | null): string => (share === null ? "–" : `${points(share)}%`);

const words = {
  running: { en: "Testing the forecast on held-out hotels…", zh: "正在用留出的酒店回测预测…" },
  tooFew: {
    en: `The forecast can’t be tested yet: that takes ${FEWEST_TRIALS} chain hotels with a price.`,
    zh: `暂时无法回测：至少需要 ${FEWEST_TRIALS} 家有价格的连锁酒店。`,
  },
  invented: {
    en: " These figures are about invented data, and say nothing of real hotels.",
    zh: "这些数字来自虚构的示例数据，不代表真实酒店。",
  },
};

export const useBacktest = (): UseQueryResult<Backtest> =>
  useQuery({ queryKey: ["backtest"], queryFn: () => api<Backtest>("/admin/backtest") });

export function BacktestSummary({
  backtest: { data, error },
}: {
  backtest: UseQueryResult<Backtest>;
}): ReactElement {
  const say = useWording();
  const price = data?.overall.price;
  if (!price) {
    return (
      <Alert severity={error ? "error" : "info"} sx={{ mx: 2, mb: 2 }}>
        {error?.message ?? say(data ? words.tooFew : words.running)}
      </Alert>
    );
  }
  const hotels = formatNumber(price.hotels);
  const [own, baseline, inRange] = [
    price.medianError,
    price.baselineError,
    price.rangeCoverage,
  ].map(percent);
  return (
    <Alert severity={data.sample ? "warning" : "info"} sx={{ mx: 2, mb: 2 }}>
      {say({
        en: `On ${hotels} chain hotels held out of the data, forecast list prices were off by a median ${own}, against ${baseline} for the tier’s median within 3 km. The 80% range held ${inRange} of them.`,
        zh: `对 ${hotels} 家留出的连锁酒店，挂牌价预测误差的中位数为 ${own}，而按 3 公里内同档中位价估算为 ${baseline}。其中 ${inRange} 落在 80% 区间内。`,
      })}
      {data.sample && say(words.invented)}
    </Alert>
  );
}

const noted = (figure: string, note: string): ReactElement => (
  <>
    {figure}
    <Typography variant="caption" color="textSecondary" component="div" sx={{ whiteSpace: "pre" }}>
      {note}
    </Typography>
  </>
);

export function PriceError({ scores }: { scores?: BacktestScores }): ReactNode {
  const say = useWording();
  if (!scores?.price) return "–";
  const [baseline, inRange] = [scores.price.baselineError, scores.price.rangeCoverage].map(percent);
  return noted(
    percent(scores.price.medianError),
    say({
      en: `Tier median ${baseline}\nIn range ${inRange}`,
      zh: `同档中位价 ${baseline}\n区间内 ${inRange}`,
    }),
  );
}

export function OccupancyError({ scores }: { scores?: BacktestScores }): ReactNode {
  const say = useWording();
  if (!scores?.occupancy) return "–";
  const [own, baseline] = [scores.occupancy.medianError, scores.occupancy.baselineError].map(
    points,
  );
  return noted(
    say({ en: `${own} pt`, zh: `${own} 个点` }),
    say({ en: `City mean ${baseline}`, zh: `全市均值 ${baseline}` }),
  );
}
