import { z } from 'zod';

import type { Draft } from '@/store/slices/drafts';
import {
  addTime,
  earlierOf,
  findEndTimeFault,
  type Instant,
  laterOf,
  MINUTE,
  type ReportBody,
  reportBodySchema,
} from '@rigseat/domain';

/** Until the member picks one, the end time follows the clock, up to the end of the shift. */
export function suggestEndTime({ spot, clockedInAt }: Draft, now: Instant): Instant {
  return earlierOf(laterOf(now, addTime(clockedInAt, MINUTE)), spot.end);
}

/** Turns what was typed into a report, by the rules that the server will apply. */
export function reportFormSchema(
  draft: Draft,
  now: Instant,
): z.ZodType<ReportBody, Draft['values']> {
  const duty = { ...draft.spot, clockedInAt: draft.clockedInAt };
  const endAt = reportBodySchema.shape.endAt.superRefine((value, context) => {
    const fault = findEndTimeFault(value, duty, now);
    if (fault) context.addIssue(fault);
  });

  return z.preprocess(
    (values: Draft['values']) => ({
      ...values,
      endAt: values.endAt ?? suggestEndTime(draft, now),
      callCount: values.callCount.trim() === '' ? null : Number(values.callCount),
    }),
    reportBodySchema.extend({ endAt }),
  );
}
