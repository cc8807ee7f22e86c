import type { Geography } from "../geo/geography.ts";
import { ApiError, invalidFields } from "./errors.ts";

export const areaNotCovered = (): ApiError =>
  new ApiError(422, "area_not_covered", { en: "Area not covered yet", zh: "该区域暂未覆盖" });

export function requireCity(geography: Geography, code: string, field: string): void {
  if (geography.city(code)) return;
  throw invalidFields({ [field]: { en: "No city has this code", zh: "没有这个城市" } });
}
