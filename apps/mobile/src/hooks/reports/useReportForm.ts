import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useStoreDispatch } from '@/store';
import { type Draft, draftSaved } from '@/store/slices/drafts';
import { reportFormSchema, suggestEndTime } from '@/utils/duty/reportForm';
import type { Instant, ReportBody } from '@rigseat/domain';

import { useNow } from '../time/useNow';

type ReportForm = {
  control: Control<Draft['values'], unknown, ReportBody>;
  suggestedEnd: Instant;
  hasFaults: boolean;
  submit: () => void;
};

/** Saves the draft at each change. Submitting only marks it: `useReportOutbox` does the sending. */
export function useReportForm(draft: Draft): ReportForm {
  const dispatch = useStoreDispatch();
  const now = useNow();
  const { control, formState, getValues, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(reportFormSchema(draft, now)),
    defaultValues: draft.values,
  });

  const save = useEffectEvent(() => dispatch(draftSaved({ ...draft, values: getValues() })));
  useEffect(() => subscribe({ formState: { values: true }, callback: () => save() }), [subscribe]);

  const submit = handleSubmit((report) => {
    const values = { ...getValues(), endAt: report.endAt };
    dispatch(draftSaved({ ...draft, values, submitted: report, refusal: null }));
  });

  const hasFaults = Object.keys(formState.errors).length > 0;
  return { control, suggestedEnd: suggestEndTime(draft, now), hasFaults, submit };
}
