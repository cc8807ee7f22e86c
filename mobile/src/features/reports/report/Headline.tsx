import type { ReactElement } from "react";
import { View } from "react-native";
import { Figure, FigureGrid } from "../figures/Figure";
import { useShownSite } from "../figures/site-context";
import { HEADLINE, PUBLIC_HEADLINE } from "../figures/topics";

/** The tier's results against the city's. Where neither is known, its list prices lead. */
export function Headline(): ReactElement {
  const { readings } = useShownSite().appraisal;
  const known = HEADLINE.some((id) => (readings[id].value ?? readings[id].cityValue) != null);
  if (!known) return <FigureGrid ids={PUBLIC_HEADLINE} others={HEADLINE} large />;
  return (
    <View className="-mr-2 flex-row">
      {HEADLINE.map((id) => (
        <Figure key={id} id={id} large />
      ))}
    </View>
  );
}
