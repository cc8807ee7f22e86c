import type { IndicatorId } from "@hotel-invest/common/report";
import { blanksText, figureStrings, isBlank, readingText } from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { cn, Text, Touchable, type Tone } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useExplain, useShownReport } from "./report-context";

const NUMBER_THEN_UNIT = /^([+−≥]?¥?[\d,.]+[万亿MB%×]?)(.*)$/;
/** Such as ¥3.31/m²/day, which is too long for a third of a small phone. */
const MONEY_PER_UNIT = /¥.*\//;

interface AmountProps {
  text: string;
  variant: "answer" | "title" | "heading";
  tone?: "default" | Tone;
  /** In a narrow column, a unit such as /m²/day goes on a line of its own. */
  narrow?: boolean;
  className?: string;
  testID?: string;
}

/** A figure with its unit set small, so that three fit across a phone. */
export function Amount({ text, variant, tone, narrow, ...rest }: AmountProps): ReactElement {
  const [, number = text, unit] = NUMBER_THEN_UNIT.exec(text) ?? [];
  return (
    <Text variant={variant} tone={tone} {...rest}>
      {number}
      {unit ? (
        <Text
          variant={variant === "answer" ? "label" : "caption"}
          tone={tone}
          className="font-normal"
        >
          {narrow && unit.startsWith("/") ? `\n${unit}` : unit}
        </Text>
      ) : null}
    </Text>
  );
}

interface FigureProps {
  id: IndicatorId;
  large?: boolean;
  wide?: boolean;
}

/** A label, the value, then the city's. A tap explains it. */
export function Figure({ id, large, wide }: FigureProps): ReactElement {
  const [site, explain, strings] = [useShownReport(), useExplain(), useStrings(figureStrings)];
  const { name, value, reason, city, caveats, basis } = readingText(site, id, useLanguage());
  const { basis: kind, months, note } = site.appraisal.readings[id];
  // How many gave the figure is left to the explanation; what changes its meaning is not.
  const warning = value !== null && (months !== undefined || note !== undefined) && caveats.at(-1);
  const remark = reason ?? (warning || (kind === "estimated" && basis));
  return (
    <Touchable
      className={cn("min-h-11 pr-2", wide ? "w-1/2" : "w-1/3")}
      onPress={() => explain(id)}
      testID={`figure-${id}`}
    >
      <Text variant="caption">{name}</Text>
      <Amount
        text={value ?? "—"}
        variant={large ? "title" : "heading"}
        tone={value ? "default" : "muted"}
      />
      {city && <Text variant="caption" className="-mr-2">{`${strings.city} ${city}`}</Text>}
      {remark ? <Text variant="caption">{remark}</Text> : null}
    </Touchable>
  );
}

interface FigureGridProps {
  ids: readonly IndicatorId[];
  /** Shown elsewhere, and named here only if blank. */
  others?: readonly IndicatorId[];
  large?: boolean;
  className?: string;
}

/** Known figures, three to a row if they fit. Blanks are named under them with their reasons. */
export function FigureGrid({ ids, others = [], large, className }: FigureGridProps): ReactElement {
  const site = useShownReport();
  const known = ids.filter((id) => !isBlank(site, id));
  const language = useLanguage();
  const blanks = blanksText(site, [...others, ...ids], language);
  const wide = known.some((id) => MONEY_PER_UNIT.test(readingText(site, id, language).value ?? ""));
  return (
    <View className={cn("gap-3", className)}>
      {known.length > 0 && (
        <View className="-mr-2 flex-row flex-wrap gap-y-4">
          {known.map((id) => (
            <Figure key={id} id={id} large={large} wide={wide} />
          ))}
        </View>
      )}
      {blanks.length > 0 && <Text variant="caption">{blanks.join("\n")}</Text>}
    </View>
  );
}
