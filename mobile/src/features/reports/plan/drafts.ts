/** What has been typed into the plan's boxes, and what the plan holds while it is being typed. */
import type { LeasePlan } from "@hotel-invest/common/report";
import { createContext, use, useRef, useState } from "react";
import { shallowEqual } from "react-redux";
import { useLeaveGuard } from "@/components/ui";
import { useShownReport } from "../figures/report-context";
import { useSetTerm } from "../figures/useSetTerm";

type Name = keyof LeasePlan;

interface Draft {
  name: Name;
  label: string;
  text: string;
  fault: string | undefined;
  /** What the plan was left holding. */
  held: LeasePlan[Name];
}

type Drafts = Partial<Record<Name, Draft>>;

export interface DraftForm {
  drafts: Drafts;
  setDrafts(drafts: Drafts): void;
  /** The labels of the boxes whose text is at fault. */
  faults: string[];
}

export const DraftsContext = createContext<DraftForm>({
  drafts: {},
  setDrafts: () => undefined,
  faults: [],
});

/** The state of a screen's boxes, for `DraftsContext`. Leaving with a faulty text asks first. */
export function useDraftForm(): DraftForm {
  const { plan } = useShownReport().appraisal;
  const [typed, setDrafts] = useState<Drafts>({});
  // A draft lapses if its term is changed from elsewhere, such as another phone.
  const current = Object.values(typed).filter(({ name, held }) => shallowEqual(held, plan[name]));
  const faults = current.flatMap(({ label, fault }) => (fault ? label : []));
  useLeaveGuard(faults.length > 0);
  const drafts = Object.fromEntries(current.map((draft) => [draft.name, draft]));
  return { drafts, setDrafts, faults };
}

interface Typing<Term extends Name> {
  draft: Draft | undefined;
  enter(): void;
  type(text: string, reading: { value?: LeasePlan[Term]; fault?: string }): void;
}

/**
 * A number goes into the plan on each keystroke. A faulty text puts back what the plan held when the
 * box was entered, so that neither half of a mistyped number nor the default takes its place.
 */
export function useDraft<Term extends Name>(name: Term, label: string): Typing<Term> {
  const [{ plan }, setTerm] = [useShownReport().appraisal, useSetTerm()];
  const { drafts, setDrafts } = use(DraftsContext);
  const onEntry = useRef(plan[name]);
  return {
    draft: drafts[name],
    enter() {
      onEntry.current = plan[name];
    },
    type(text, { value, fault }) {
      const held = fault ? onEntry.current : value;
      setDrafts({ ...drafts, [name]: { name, label, text, fault, held } });
      setTerm(name, held);
    },
  };
}
