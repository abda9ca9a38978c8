// JSON.stringify over a whole month takes longer than all else that the call does. So the facts are
// written once for each set of saved rows, and each request joins them to the caller's fresh view.
import { remember } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import type { Caller } from '../sessions/authenticate';
import type { SpotRow } from '../spots/queries';
import { loadViewer, shiftFacts } from './presentShifts';
import { spotFacts, type SpotView, spotView } from './presentSpot';
import type { ScheduleRows } from './scheduleRows';

/** A month's JSON with a blank in each spot, where its view goes. */
type Form = { blanks: { before: Buffer; spot: SpotRow }[]; ending: Buffer };

const forms = new WeakMap<ScheduleRows, Form>();

/** The JSON of `{ shifts: presentShifts(…) }`. */
export async function encodeMonth(tx: Tx, caller: Caller, rows: ScheduleRows): Promise<Buffer> {
  const form = forms.get(rows) ?? writeForm(tx, rows);
  forms.set(rows, form);
  if (form.blanks.length === 0) return form.ending;

  const viewer = await loadViewer(tx, caller, rows);
  const pieces: Buffer[] = [];
  for (const { before, spot } of form.blanks) {
    pieces.push(before, encodeView(spotView(tx, viewer, spot, rows.trades.get(spot.id))));
  }
  pieces.push(form.ending);
  return Buffer.concat(pieces);
}

function writeForm(tx: Tx, rows: ScheduleRows): Form {
  const shifts = rows.shifts.map((spots) => ({
    ...shiftFacts(tx, spots[0]),
    spots: spots.map((spot) => Object.assign(spotFacts(spot), { blank: 0 })),
  }));
  // No name can pass for a blank, because JSON escapes the quotes inside a string.
  const texts = JSON.stringify({ shifts }).split('"blank":0');
  const textAt = (index: number): Buffer => Buffer.from(texts.at(index) ?? '');

  const blanks = rows.shifts.flat().map((spot, index) => ({ before: textAt(index), spot }));
  return { blanks, ending: textAt(-1) };
}

function encodeFields(view: SpotView): Buffer {
  return Buffer.from(JSON.stringify(view).slice(1, -1));
}

const encodeRefusal = remember((code: string, message: string) =>
  encodeFields({ refusal: { code, message } }),
);

// Most views are only a refusal, and most refusals have the same few words.
function encodeView(view: SpotView): Buffer {
  const { refusal } = view;
  const isOnlyRefusal = refusal !== null && Object.keys(view).length === 1;
  return isOnlyRefusal ? encodeRefusal(refusal.code, refusal.message) : encodeFields(view);
}
