import type { Verdict } from "@hotel-invest/common/lease";
import type { IconName } from "@/components/ui";

/** Each verdict has its own icon, so that colour is never the only sign. */
export const VERDICT_LOOKS: Record<Verdict, { icon: IconName; ground: string; fill: string }> = {
  needs_terms: { icon: "create-outline", ground: "bg-muted", fill: "bg-muted-foreground" },
  walk_away: { icon: "close-circle", ground: "bg-destructive/10", fill: "bg-destructive" },
  survey_first: { icon: "footsteps", ground: "bg-warning-ground", fill: "bg-warning" },
  negotiate: { icon: "chatbubbles", ground: "bg-warning-ground", fill: "bg-warning" },
  go: { icon: "checkmark-circle", ground: "bg-accent", fill: "bg-primary" },
};
