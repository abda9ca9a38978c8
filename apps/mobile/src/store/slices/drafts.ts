import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { idSchema, instantSchema, reportBodySchema, spotSummarySchema } from '@rigseat/domain';

import { accountForgotten } from './session';

const draftSchema = z.object({
  accountId: idSchema,
  departmentId: idSchema,
  timezone: z.string(),
  spot: spotSummarySchema,
  clockedInAt: instantSchema,
  /** The form as it was left, faults and all. The end time is null until it is picked. */
  values: z.object({
    endAt: z.string().brand<'Instant'>().nullable(),
    callCount: z.string(),
    notes: z.string(),
    equipmentIssue: z.boolean(),
  }),
  /** What Submit was pressed on. Only this goes out, so each try sends the very same report. */
  submitted: reportBodySchema.nullable(),
  refusal: z.string().nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

/** Whose a draft is and where it stands, without what is being typed. */
export type DraftSummary = Omit<Draft, 'values'>;

export const savedDraftsSchema = z.object({ list: z.array(draftSchema) });

type State = { list: Draft[]; isOnDisk: boolean; spotIdsUnderWay: string[] };

const initialState: State = { list: [], isOnDisk: true, spotIdsUnderWay: [] };

function isSame(a: DraftSummary, b: DraftSummary): boolean {
  return a.accountId === b.accountId && a.spot.id === b.spot.id;
}

/** The shift reports that the server does not have yet, of every account that has used this phone. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(drafts, { payload: saved }: PayloadAction<Draft>) {
      drafts.list = [saved, ...drafts.list.filter((draft) => !isSame(draft, saved))];
    },
    draftDiscarded(drafts, { payload: discarded }: PayloadAction<Draft>) {
      drafts.list = drafts.list.filter((draft) => !isSame(draft, discarded));
    },
    sendingStarted(drafts, { payload: spotId }: PayloadAction<string>) {
      drafts.spotIdsUnderWay.push(spotId);
    },
    sendingEnded(drafts, { payload: spotId }: PayloadAction<string>) {
      drafts.spotIdsUnderWay = drafts.spotIdsUnderWay.filter((id) => id !== spotId);
    },
    reportFiled(drafts, { payload: sent }: PayloadAction<DraftSummary>) {
      // One that was reopened while on its way may hold words that the server has not seen.
      drafts.list = drafts.list.filter((draft) => !isSame(draft, sent) || !draft.submitted);
    },
    reportRefused(drafts, { payload }: PayloadAction<{ sent: DraftSummary; reason: string }>) {
      const refused = drafts.list.find((draft) => isSame(draft, payload.sent));
      if (!refused) return;
      refused.submitted = null;
      refused.refusal = payload.reason;
    },
    draftsWritten(drafts, { payload: isSaved }: PayloadAction<boolean>) {
      drafts.isOnDisk = isSaved;
    },
  },
  extraReducers(builder) {
    builder.addCase(accountForgotten, (drafts, { payload }) => {
      drafts.list = drafts.list.filter((draft) => draft.accountId !== payload.accountId);
    });
  },
});

export const {
  draftDiscarded,
  draftSaved,
  draftsWritten,
  reportFiled,
  reportRefused,
  sendingEnded,
  sendingStarted,
} = draftsSlice.actions;
