import type { IndustryData, IndustryIndicator } from "@hotel-invest/common/industry";
import type { SiteReport } from "@hotel-invest/common/report";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../test/server.ts";

const server = await startTestServer({ sample: true });
afterAll(server.stop);

test.each(["310000", "441900", "429004"])(
  "industry data and the city report of %s agree, month by month",
  async (cityCode) => {
    const member = await server.signUp({ passes: ["member"] });
    const report = (await member.post<SiteReport>("/site-reports", { cityCode })).body;
    const { items, sample } = (
      await server.guest.get<IndustryData>(`/indicators?cityCode=${cityCode}`)
    ).body;
    const seriesOf = (name: IndustryIndicator) =>
      items.filter(({ indicator }) => indicator === name).map(({ month, value }) => [month, value]);
    const trend = report.performanceTrend;

    expect(sample).toBe(true);
    expect(trend.length).toBeGreaterThan(12);
    expect(seriesOf("occupancy")).toEqual(trend.map((row) => [row.month, row.occupancy]));
    expect(seriesOf("adr")).toEqual(trend.map((row) => [row.month, row.achievedAdrCents]));
    expect(seriesOf("revpar")).toEqual(trend.map((row) => [row.month, row.revparCents]));
    expect(seriesOf("hotel_count").at(-1)?.[1]).toBe(report.indicators.hotel_count?.value);

    const cities = (await server.guest.get("/indicators/cities")).body.items;
    expect(cities.find((city) => city.cityCode === cityCode)).toMatchObject({
      hotels: report.indicators.hotel_count.value,
      months: 12,
      occupancy: report.indicators.occupancy.value,
      adrCents: report.indicators.adr.value,
      revparCents: report.indicators.revpar.value,
    });
  },
);
