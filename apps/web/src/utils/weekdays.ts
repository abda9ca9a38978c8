/** In the order of a calendar's columns, with the numbers that the API uses. */
export const WEEKDAYS = [
  { number: 7, name: 'Sun' },
  { number: 1, name: 'Mon' },
  { number: 2, name: 'Tue' },
  { number: 3, name: 'Wed' },
  { number: 4, name: 'Thu' },
  { number: 5, name: 'Fri' },
  { number: 6, name: 'Sat' },
];
