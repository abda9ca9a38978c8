import { Divider } from '@mantine/core';
import { Columns3 } from 'lucide-react';
import type { ReactNode } from 'react';

import { SectionCard } from '@/components/molecules';
import { type ColumnUse, ROWS_SEARCHED_FOR_HEADINGS } from '@rigseat/domain/admin';

import { ChoiceList } from './ChoiceList';
import type { Review } from './review';

type Props = Review & { fileName: string };

const USES: { value: ColumnUse; label: string }[] = [
  { value: 'ignored', label: 'Ignore' },
  { value: 'name', label: 'Name' },
  { value: 'firstName', label: 'First name' },
  { value: 'lastName', label: 'Last name' },
  { value: 'email', label: 'E-mail' },
  { value: 'phone', label: 'Phone' },
  { value: 'role', label: 'Role' },
  { value: 'rank', label: 'Rank' },
  { value: 'status', label: 'Status' },
  { value: 'list', label: 'Qualifications' },
  { value: 'card', label: 'Held: X or expiry' },
  { value: 'expiry', label: 'Expiry date' },
  { value: 'listExpiry', label: 'Expiry of the listed one' },
];

export function ColumnsCard({ preview, corrections, onCorrect, fileName }: Props): ReactNode {
  const sheet = {
    label: 'Sheet',
    value: corrections.sheet ?? preview.sheet,
    // Rows, columns and the order of dates belong to the sheet that they were corrected on.
    onChange: (name: string) =>
      onCorrect({
        sheet: name,
        headingRow: undefined,
        columns: undefined,
        dateOrder: undefined,
        leftOutRows: undefined,
      }),
  };
  const headings = {
    label: 'Headings',
    value: String(corrections.headingRow ?? preview.headingRow),
    onChange: (row: string) => onCorrect({ headingRow: Number(row), columns: undefined }),
  };
  const lastRow = Math.max(ROWS_SEARCHED_FOR_HEADINGS, preview.headingRow);
  const rows = Array.from({ length: lastRow + 1 }, (_, row) => ({
    value: String(row),
    label: row === 0 ? 'None' : `In row ${row}`,
  }));
  const columns = preview.columns.map(({ index, heading, example, use }) => ({
    label: heading,
    detail: example,
    value: corrections.columns?.[index] ?? use,
    onChange: (chosen: ColumnUse) =>
      onCorrect({ columns: { ...corrections.columns, [index]: chosen } }),
  }));

  return (
    <SectionCard description={`What each holds in ${fileName}`} icon={Columns3} title="Columns">
      {preview.sheets.length > 1 && (
        <ChoiceList
          choices={[sheet]}
          options={preview.sheets.map((name) => ({ value: name, label: name }))}
        />
      )}
      <ChoiceList choices={[headings]} options={rows} />
      <Divider />
      <ChoiceList choices={columns} options={USES} />
    </SectionCard>
  );
}
