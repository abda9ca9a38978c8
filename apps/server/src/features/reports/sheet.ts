import type { ReportColumn, ReportRow } from '@rigseat/domain/admin';

export type SheetColumn = Pick<ReportColumn<ReportRow>, 'heading' | 'kind'>;
export type SheetValue = string | number | null;

/** What a download holds, whichever kind of file it is written as. */
export type Sheet = {
  title: string;
  columns: SheetColumn[];
  batches: AsyncIterable<SheetValue[][]>;
};
