import writeExcelFile, { type Cell, type Row } from 'write-excel-file/node';

import type { Sheet, SheetColumn, SheetValue } from './sheet';

const LOOKS: Record<SheetColumn['kind'], { width: number; format?: string }> = {
  text: { width: 22 },
  note: { width: 70 },
  flag: { width: 18 },
  count: { width: 16 },
  hours: { width: 18, format: '0.00' },
  percent: { width: 14, format: '0.0' },
  date: { width: 12, format: 'yyyy-mm-dd' },
  moment: { width: 18, format: 'yyyy-mm-dd hh:mm' },
};

export async function writeXlsx({ title, columns, batches }: Sheet): Promise<Buffer[]> {
  const rows: Row[] = [columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' }))];
  for await (const batch of batches) {
    for (const values of batch) {
      rows.push(columns.map(({ kind }, index) => toCell(values[index] ?? null, kind)));
    }
  }

  const workbook = writeExcelFile(rows, {
    sheet: title,
    columns: columns.map(({ kind }) => ({ width: LOOKS[kind].width })),
    stickyRowsCount: 1,
  });
  return [await workbook.toBuffer()];
}

function toCell(value: SheetValue, kind: SheetColumn['kind']): Cell {
  if (value === null) return null;
  const { format } = LOOKS[kind];
  // A workbook's dates have no zone. Read as UTC, they keep the station's wall-clock time.
  if (kind === 'date') return { value: new Date(value), format };
  if (kind === 'moment') return { value: new Date(`${value}Z`.replace(' ', 'T')), format };
  if (kind === 'note') return { value, wrap: true };
  return { value, format };
}
