export { type Sheet, type SheetRow, tidyCell } from './cells';
export { likeliestRoster, ROWS_SEARCHED_FOR_HEADINGS } from './headings';
export { type Layout, settleLayout } from './layout';
export { planImport } from './planImport';
export { guessNeeds } from './qualificationNames';
export { type Entry, readEntry } from './readEntry';
export * from './schemas';
export * from './tally';
