import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type Me, meSchema } from '@rigseat/domain';

/** The token is left out: it is stored in the keychain only. */
export const savedSessionSchema = z.object({
  account: meSchema.nullable(),
  departmentId: z.string().nullable(),
});

type Session = z.infer<typeof savedSessionSchema> & { token: string | null };

const initialState: Session = { token: null, account: null, departmentId: null };

/** The chosen department while the account still belongs to it, or else its only one. */
function settleDepartment({ memberships }: Me, chosenId: string | null): string | null {
  const ids = memberships.map((membership) => membership.departmentId);
  return ids.find((id) => id === chosenId || ids.length === 1) ?? null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenRead(session, { payload: token }: PayloadAction<string | null>) {
      // The iOS keychain outlives an uninstall, so a token alone is no session.
      if (session.account) session.token = token;
    },
    signedIn(_, { payload }: PayloadAction<{ token: string; account: Me }>) {
      return { ...payload, departmentId: settleDepartment(payload.account, null) };
    },
    accountRefreshed(session, { payload: account }: PayloadAction<Me>) {
      session.account = account;
      session.departmentId = settleDepartment(account, session.departmentId);
    },
    /** Null leads back to the department picker. */
    departmentChosen(session, { payload: departmentId }: PayloadAction<string | null>) {
      session.departmentId = departmentId;
    },
    sessionEnded: () => initialState,
  },
});

export const { accountRefreshed, departmentChosen, sessionEnded, signedIn, tokenRead } =
  sessionSlice.actions;

/** The member asked to leave, so slices drop what they hold for the account. A 401 does not send it. */
export const accountForgotten = createAction<{ accountId: string }>('session/accountForgotten');
