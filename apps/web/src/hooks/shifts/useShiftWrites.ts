import { addShift, cancelShift, copyShift, editShift } from '@/data/services/shifts';
import { formatDate, type Shift } from '@rigseat/domain';
import type {
  CancelShiftQuery,
  CopyShiftBody,
  NewShiftBody,
  ShiftEdit,
  ShiftScope,
} from '@rigseat/domain/admin';

import { useWrite, type Write } from '../useWrite';

type ScopedEdit = { scope: ShiftScope; edit: ShiftEdit };

function sayAdded({ name, date }: Shift): string {
  return `${name} added on ${formatDate(date, 'short')}`;
}

export function useAddShift(): Write<NewShiftBody, Shift> {
  return useWrite({ send: addShift, success: sayAdded });
}

export function useCopyShift(id: string): Write<CopyShiftBody, Shift> {
  return useWrite({
    send: (api, body: CopyShiftBody) => copyShift(api, id, body),
    success: sayAdded,
  });
}

export function useEditShift(id: string): Write<ScopedEdit, Shift> {
  return useWrite({
    send: (api, { scope, edit }: ScopedEdit) => editShift(api, id, scope, edit),
    success: (_, { scope }) => (scope === 'later' ? 'Shifts saved' : 'Shift saved'),
  });
}

export function useCancelShift(id: string): Write<CancelShiftQuery, void> {
  return useWrite({
    send: (api, query: CancelShiftQuery) => cancelShift(api, id, query),
    success: (_, { scope }) => (scope === 'later' ? 'Shifts cancelled' : 'Shift cancelled'),
  });
}
