import type { Wording } from "@hotel-invest/common";
import { Card, Stack, Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { useWording } from "../../language.ts";

export const FIELD_GRID = {
  display: "grid",
  gridTemplateColumns: "repeat(auto-fill, minmax(200px, 1fr))",
  gap: 2,
};

export function Step({ title, children }: { title: Wording; children: ReactNode }): ReactElement {
  const say = useWording();
  return (
    // Without a contained width, a wide table would stretch the whole console.
    <Card component="section" sx={{ p: 2, contain: "inline-size" }}>
      <Stack spacing={2} useFlexGap>
        <Typography variant="h6" component="h2">
          {say(title)}
        </Typography>
        {children}
      </Stack>
    </Card>
  );
}
