import fc from 'fast-check';

const WRONG_TYPES = [
  undefined,
  null,
  true,
  7,
  '',
  ' ',
  'text',
  [],
  {},
  ['a', 'b'],
  [null],
  { toString: 1 },
];
const ODD_TEXT = [
  '\0',
  'a\0b',
  '\uD800',
  '%',
  '%FF',
  '\\',
  "'",
  '{"',
  '__proto__',
  'constructor',
  'İ'.repeat(100),
  'x'.repeat(5000),
];
const HUGE_NUMBERS = [
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 53),
  1e308,
  '9'.repeat(15),
  '9'.repeat(40),
];
const IMPOSSIBLE_DATES = [
  '2027-13',
  '0000-01',
  '2027-02-29',
  '0000-01-01',
  '9999-12-31',
  '24:00',
  '2027-02-30T07:00:00Z',
  '2027-06-12T23:59:60Z',
  '2027-06-12T07:00:00',
  '2027-06-12T07:00:00+99:99',
  '0000-01-01T00:00:00Z',
  '+275760-09-13T00:00:00Z',
  'infinity',
];
const FARTHEST_DATES = [
  '2000-01-01',
  '2099-12-31',
  '2000-01-01T00:00:00+23:59',
  '2099-12-31T23:59:59.999999999-23:59',
];

const isNested = (value) => typeof value === 'object' && !Buffer.isBuffer(value);

/** Every value inside this one, with the keys that lead to it. */
function placesIn(parent, parentKeys = []) {
  return Object.entries(parent ?? {}).flatMap(([key, value]) => {
    const keys = [...parentKeys, key];
    return [{ keys, value }, ...(isNested(value) ? placesIn(value, keys) : [])];
  });
}

/** Values that are nearly this one, and so may pass a check that others fail. */
function nearMisses(value) {
  if (Array.isArray(value)) return [[...value, ...value], Array(300).fill(value[0])];
  if (Buffer.isBuffer(value))
    return [Buffer.from(String(value).replace(' ', '\0')), Buffer.from('PK\u0003\u0004')];
  return [`${value}\0`, `${value} `, String(value).toUpperCase(), [value, value]];
}

/** The value that PostgreSQL would most surely refuse in this one's place. */
function classicFor(value) {
  if (typeof value === 'number') return 2 ** 31;
  if (typeof value !== 'string') return 'text';
  return value.startsWith('2027-') ? value.replace(/-\d\d/, '-13') : `${value}\0`;
}

/** One place in a request, and a bad value to put there. `ids` are real, but of other things. */
export function someFault({ params, query, headers, body }, ids) {
  const inputs = [
    ...placesIn(params, ['params']),
    ...placesIn(query, ['query']),
    ...placesIn({ body }),
  ];
  const somePlace = fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom(...placesIn(headers, ['headers'])) },
    { weight: inputs.length, arbitrary: fc.constantFrom(...inputs) },
  );
  const fault = somePlace.chain(({ keys, value }) => {
    const kinds = [
      WRONG_TYPES,
      ODD_TEXT,
      HUGE_NUMBERS,
      IMPOSSIBLE_DATES,
      FARTHEST_DATES,
      ids,
      nearMisses(value),
    ];
    return fc.oneof(...kinds.map((kind) => fc.constantFrom(...kind))).map((bad) => ({ keys, bad }));
  });
  return { fault, classics: inputs.map(({ keys, value }) => ({ keys, bad: classicFor(value) })) };
}

export function spoil(value, { keys: [key, ...keys], bad }) {
  if (key === undefined) return bad;
  const spoilt = spoil(value[key], { keys, bad });
  return Array.isArray(value) ? value.with(key, spoilt) : { ...value, [key]: spoilt };
}
