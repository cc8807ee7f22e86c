import type { CityCoverage } from "@hotel-invest/common/market";
import { Switch } from "@mui/material";
import type { ReactElement } from "react";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { useAction } from "../../parts/use-action.ts";

export function CompleteSwitch({ city }: { city: CityCoverage }): ReactElement | null {
  const say = useWording();
  const save = useAction(
    (hotelsComplete: boolean) =>
      api(`/admin/coverage/${city.id}`, { method: "PUT", body: { hotelsComplete } }),
    { en: "Saved. It applies to new reports.", zh: "已保存，对新报告生效。" },
  );
  if (city.openHotels === 0) return null;
  const label = say({ en: `${city.nameEn}: list complete`, zh: `${city.name}：名录完整` });
  return (
    <Switch
      size="small"
      checked={city.hotelsComplete}
      disabled={save.isPending}
      onChange={(_, checked) => save.mutate(checked)}
      slotProps={{ input: { "aria-label": label, role: "switch" } }}
    />
  );
}
