/** In the order of a calendar's columns, with the numbers that the API uses. */
export const WEEKDAYS = [
  { number: 7, name: 'Sun', fullName: 'Sunday' },
  { number: 1, name: 'Mon', fullName: 'Monday' },
  { number: 2, name: 'Tue', fullName: 'Tuesday' },
  { number: 3, name: 'Wed', fullName: 'Wednesday' },
  { number: 4, name: 'Thu', fullName: 'Thursday' },
  { number: 5, name: 'Fri', fullName: 'Friday' },
  { number: 6, name: 'Sat', fullName: 'Saturday' },
];
