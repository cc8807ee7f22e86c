import { REPORT_STATUS_TEXTS, type ReportStatus } from "@hotel-invest/common/market";
import Block from "@mui/icons-material/Block";
import CheckCircle from "@mui/icons-material/CheckCircle";
import CheckCircleOutlined from "@mui/icons-material/CheckCircleOutlined";
import GroupAddOutlined from "@mui/icons-material/GroupAddOutlined";
import HelpOutlineOutlined from "@mui/icons-material/HelpOutlineOutlined";
import HomeOutlined from "@mui/icons-material/HomeOutlined";
import HourglassEmpty from "@mui/icons-material/HourglassEmpty";
import Remove from "@mui/icons-material/Remove";
import Update from "@mui/icons-material/Update";
import VisibilityOffOutlined from "@mui/icons-material/VisibilityOffOutlined";
import { Stack, type SvgIconProps, Typography } from "@mui/material";
import type { ComponentType, ReactElement } from "react";
import { useWording } from "../../language.ts";
import { words } from "./publishing.strings.ts";

export type Mark = ReportStatus | "missing";

const TEXTS = { ...REPORT_STATUS_TEXTS, held: words.willCount, missing: words.missing };
const LOOKS: Record<Mark, [ComponentType<SvgIconProps>, SvgIconProps["color"]]> = {
  counted: [CheckCircle, "primary"],
  held: [CheckCircleOutlined, "primary"],
  missing: [Remove, "action"],
  late: [Update, "warning"],
  too_few: [HourglassEmpty, "warning"],
  stands_out: [VisibilityOffOutlined, "warning"],
  no_block: [GroupAddOutlined, "warning"],
  no_tier: [HelpOutlineOutlined, "warning"],
  homestay: [HomeOutlined, "action"],
  withdrawn: [Block, "error"],
};

/** The server gives a held period's status as it would be once published. */
export const markOf = (status: ReportStatus | undefined, held: boolean): Mark =>
  held && status === "counted" ? "held" : (status ?? "missing");

export function StatusMark({ mark }: { mark: Mark }): ReactElement {
  const [Icon, color] = LOOKS[mark];
  return (
    <Icon
      color={color}
      fontSize="small"
      titleAccess={useWording()(TEXTS[mark])}
      sx={{ verticalAlign: "middle" }}
    />
  );
}

export function Legend({ marks }: { marks: Set<Mark> }): ReactElement {
  const say = useWording();
  const shown = (Object.keys(LOOKS) as Mark[]).filter((mark) => marks.has(mark));
  return (
    <Stack direction="row" sx={{ flexWrap: "wrap", columnGap: 3, rowGap: 0.5 }}>
      {shown.map((mark) => {
        const [Icon, color] = LOOKS[mark];
        return (
          <Typography key={mark} variant="body2" sx={{ display: "flex", gap: 0.75 }}>
            <Icon color={color} fontSize="small" />
            {say(TEXTS[mark])}
          </Typography>
        );
      })}
    </Stack>
  );
}
