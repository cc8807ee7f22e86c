import {
  editBetween,
  editOf,
  surveyedRivalSchema,
  type SurveyEdit,
  type SurveyedRival,
} from "@hotel-invest/common/forecast";
import { useState } from "react";
import { z } from "zod";
import { useZodForm, type ZodForm } from "@/components/ui";
import { queueJob, useOutbox } from "@/features/outbox/useOutbox";
import { isLocalPhoto } from "@/features/uploads/PhotoPickerField";
import { SURVEY_EDIT, surveyEditJob } from "@/redux/autosave-jobs";
import { useAppDispatch } from "@/redux/hooks";
import { nightsAgo } from "./walk";

const NIGHTS_OFFERED = 8;

const formSchema = surveyedRivalSchema.safeExtend({ photos: z.array(z.string()) });
export type RivalValues = z.infer<typeof formSchema>;
export type RivalForm = ZodForm<z.input<typeof formSchema>, RivalValues>;

/** Every night that can be chosen has a visit, the latest first. */
function valuesOf(rival: SurveyedRival, photos: string[]): RivalValues {
  const blanks = Array.from({ length: NIGHTS_OFFERED }, (_, nights) => ({
    date: nightsAgo(nights),
    priceCents: null,
    roomsTaken: null,
  }));
  const byDate = new Map([...blanks, ...rival.visits].map((visit) => [visit.date, visit]));
  const visits = [...byDate.values()].sort((a, b) => b.date.localeCompare(a.date));
  return { ...rival, visits, photoIds: [], photos };
}

interface Editing {
  form: RivalForm;
  dates: string[];
  /** These resolve once the change is on the phone's disk, and never wait for the network. */
  save(values: RivalValues): Promise<void>;
  remove(): Promise<unknown>;
}

export function useRivalForm(reportId: string, rival: SurveyedRival, photos: string[]): Editing {
  // Changes count from the form as it opened, so that another phone's are not undone.
  const [opened] = useState(() => valuesOf(rival, photos));
  const form = useZodForm(formSchema, opened);
  const [dispatch, { jobs, discard }] = [useAppDispatch(), useOutbox<SurveyEdit>(SURVEY_EDIT)];
  const queue = (edit: SurveyEdit): Promise<unknown> =>
    dispatch(queueJob(surveyEditJob(reportId, edit)));

  async function save(values: RivalValues): Promise<void> {
    const edit = editBetween(opened, values);
    if (edit) await queue(edit);
    // A job for each photo, so that one that is refused holds up nothing else.
    for (const photo of opened.photos.filter((url) => !values.photos.includes(url))) {
      const unsent = jobs.find(({ request }) => request.data.addPhotos?.includes(photo));
      if (unsent) await discard(unsent.id);
      if (!isLocalPhoto(photo)) await queue({ ...editOf(values), removePhotos: [photo] });
    }
    for (const photo of values.photos.filter((url) => !opened.photos.includes(url))) {
      await queue({ ...editOf(values), addPhotos: [photo] });
    }
  }

  return {
    form,
    dates: opened.visits.map(({ date }) => date),
    save,
    remove: () => queue({ ...editOf(rival), remove: true }),
  };
}
