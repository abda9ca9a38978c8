import { dateSchema } from '../../api/fields';
import { addDays } from '../../time/calendar';
import type { DateOrder, RosterPreview } from './schemas';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const LONGEST_DATE = 60;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_OF_DAY = /(t|,? )\d\d?:\d\d[\d:.]*( ?[ap]m)?( ?(z|utc|[+-]\d\d(:?\d\d)?))?$/;

const YEAR_FIRST = /^(?<year>\d{4}) (?<month>\d\d?|[a-z]{3,}) (?<day>\d\d?)$/;
const PACKED = /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/;
const NAME_FIRST = /^(?<month>[a-z]{3,}) (?<day>\d\d?) (?<year>\d\d|\d{4})$/;
const NAME_SECOND = /^(?<day>\d\d?) ?(?<month>[a-z]{3,}) ?(?<year>\d\d|\d{4})$/;
const NUMBERS: Record<DateOrder, RegExp> = {
  monthFirst: /^(?<month>\d\d?) (?<day>\d\d?) (?<year>\d\d|\d{4})$/,
  dayFirst: /^(?<day>\d\d?) (?<month>\d\d?) (?<year>\d\d|\d{4})$/,
};

/** "Friday, March 31st, 2028 0:00" becomes "march 31 2028". */
function bareDate(text: string): string {
  return text
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/[\s,./'\-–]+/g, ' ')
    .trim();
}

// A card from '98 must not be read as good until 2098.
function fullYear(year: string): string {
  if (year.length === 4) return year;
  return `${Number(year) < 60 ? 20 : 19}${year}`;
}

/** `YYYY-MM-DD`, or null for anything but a whole, real date of this century. */
export function readDate(text: string, order: DateOrder): string | null {
  if (text.length > LONGEST_DATE) return null;
  const bare = bareDate(text);
  const forms = [YEAR_FIRST, NUMBERS[order], NAME_FIRST, NAME_SECOND, PACKED];
  const { year, month, day } = forms.find((form) => form.test(bare))?.exec(bare)?.groups ?? {};
  if (!year || !month || !day) return null;

  const monthNumber = Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  const date = [fullYear(year), String(monthNumber).padStart(2, '0'), day.padStart(2, '0')];
  return dateSchema.safeParse(date.join('-')).data ?? null;
}

/** A date that lost its format in a spreadsheet is a count of days: 46843 is March 31, 2028. */
export function readDayCount(text: string): string | null {
  return /^[45]\d{4}(\.0+)?$/.test(text) ? addDays('1899-12-30', Number(text)) : null;
}

/** Month first, unless some date can only be day first and none can only be month first. */
export function settleDateOrder(
  cells: Set<string>,
  chosen?: DateOrder,
): Pick<RosterPreview, 'dateOrder' | 'dateExample'> {
  const readings = [...cells]
    .map((text) => ({
      text,
      monthFirst: readDate(text, 'monthFirst'),
      dayFirst: readDate(text, 'dayFirst'),
    }))
    .filter(({ monthFirst, dayFirst }) => monthFirst !== dayFirst);

  const showsDayFirst =
    readings.some(({ monthFirst }) => !monthFirst) && readings.every(({ dayFirst }) => dayFirst);
  const dateOrder = chosen ?? (showsDayFirst ? 'dayFirst' : 'monthFirst');
  const example = readings.find((each) => each.monthFirst && each.dayFirst) ?? readings[0];
  return {
    dateOrder,
    dateExample: example ? { text: example.text, date: example[dateOrder] } : null,
  };
}
