/** What has been typed into the plan's boxes, and what the plan holds while it is being typed. */
import type { LeasePlan } from "@hotel-invest/common/report";
import type { Typed } from "@hotel-invest/common/report-text";
import { createContext, use, useRef } from "react";
import { shallowEqual } from "react-redux";
import { useShownSite } from "../figures/site-context";
import { useSetTerm } from "../figures/useSetTerm";

type Name = keyof LeasePlan;

interface Draft {
  name: Name;
  /** Of the box that it was typed in. */
  label: string;
  text: string;
  fault: string | undefined;
  /** What the plan was left holding. */
  held: LeasePlan[Name];
}

/** One for each term, so that typing in one rent box replaces what was left in another. */
export type Drafts = Partial<Record<Name, Draft>>;

export const DraftsContext = createContext<[Drafts, (drafts: Drafts) => void]>([
  {},
  () => undefined,
]);

/** A draft lapses if its term is changed from elsewhere, such as another phone. */
const currentDrafts = (drafts: Drafts, plan: LeasePlan): Draft[] =>
  Object.values(drafts).filter(({ name, held }) => shallowEqual(held, plan[name]));

export const faultyLabels = (drafts: Drafts, plan: LeasePlan): string[] =>
  currentDrafts(drafts, plan).flatMap(({ label, fault }) => (fault ? label : []));

/** One of the boxes in which a term can be typed. */
export interface Box<Term extends Name> {
  name: Term;
  label: string;
  /** Undefined if the term is blank, or was typed in another box. */
  numberIn(held: LeasePlan[Term]): number | undefined;
  termFrom(typed: number): LeasePlan[Term];
}

interface Typing {
  draft: Draft | undefined;
  enter(): void;
  type(text: string, reading: Typed): void;
}

/**
 * A number goes into the plan on each keystroke. A faulty text puts back what the plan held when the
 * box was entered, so that neither half of a mistyped number nor the default takes its place.
 */
export function useDraft<Term extends Name>(box: Box<Term>): Typing {
  const { name, label } = box;
  const [{ plan }, setTerm] = [useShownSite().appraisal, useSetTerm()];
  const [drafts, setDrafts] = use(DraftsContext);
  const onEntry = useRef(plan[name]);

  function termFor({ value, fault }: Typed): LeasePlan[Term] {
    if (value !== undefined) return box.termFrom(value);
    // Emptying a box takes out only what that box held.
    const erases = !fault && box.numberIn(onEntry.current) !== undefined;
    return erases ? undefined : onEntry.current;
  }

  return {
    draft: currentDrafts(drafts, plan).find((draft) => draft.label === label),
    enter() {
      onEntry.current = plan[name];
    },
    type(text, reading) {
      const held = termFor(reading);
      setDrafts({ ...drafts, [name]: { name, label, text, fault: reading.fault, held } });
      setTerm(name, held);
    },
  };
}
