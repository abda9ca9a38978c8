// JSON.stringify over a whole month takes longer than all else that the call does. So a shift's facts
// are written once while its rows are saved, and each request joins them to the caller's fresh view.
import { remember } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import type { Caller } from '../sessions/authenticate';
import type { SpotRow } from '../spots/queries';
import { loadViewer, shiftFacts } from './presentShifts';
import { spotFacts, type SpotView, spotView } from './presentSpot';
import type { ScheduleRows } from './scheduleRows';

const MONTH_START = Buffer.from('{"shifts":[');
const SHIFT_END = Buffer.from('}]}');
const COMMA = Buffer.from(',');
const MONTH_END = Buffer.from(']}');
const NO_REFUSAL = Buffer.from('"refusal":null');

/** A shift's spots, each with the JSON that comes before its view. */
type Form = { spot: SpotRow; beforeView: Buffer }[];

const forms = new WeakMap<SpotRow[], Form>();

/** The JSON of `{ shifts: presentShifts(…) }`. */
export async function encodeMonth(tx: Tx, caller: Caller, rows: ScheduleRows): Promise<Buffer> {
  if (rows.shifts.length === 0) return Buffer.concat([MONTH_START, MONTH_END]);

  const viewer = await loadViewer(tx, caller, rows);
  const pieces: Buffer[] = [MONTH_START];
  for (const [index, spots] of rows.shifts.entries()) {
    if (index > 0) pieces.push(COMMA);
    for (const { spot, beforeView } of forms.get(spots) ?? writeForm(tx, spots)) {
      pieces.push(beforeView, encodeView(spotView(tx, viewer, spot, rows.trades)));
    }
    pieces.push(SHIFT_END);
  }
  pieces.push(MONTH_END);
  return Buffer.concat(pieces);
}

function writeForm(tx: Tx, spots: SpotRow[]): Form {
  const form = spots.map((spot, index) => {
    const lead = index === 0 ? `{${fieldsOf(shiftFacts(tx, spot))},"spots":[` : '},';
    return { spot, beforeView: Buffer.from(`${lead}{${fieldsOf(spotFacts(spot))},`) };
  });
  forms.set(spots, form);
  return form;
}

/** An object's JSON without its braces. */
function fieldsOf(object: object): string {
  return JSON.stringify(object).slice(1, -1);
}

const encodeRefusal = remember((code: string, message: string) =>
  Buffer.from(fieldsOf({ refusal: { code, message } })),
);

// Most views are only a refusal, and most refusals have the same few words.
function encodeView(view: SpotView): Buffer {
  const { refusal } = view;
  if (Object.keys(view).length > 1) return Buffer.from(fieldsOf(view));
  return refusal ? encodeRefusal(refusal.code, refusal.message) : NO_REFUSAL;
}
