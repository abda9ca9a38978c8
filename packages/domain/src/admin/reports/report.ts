import { z } from 'zod';

export type ReportValue = string | number | boolean | null;
export type ReportRow = Record<string, ReportValue>;

export type ReportColumn<Row> = {
  key: keyof Row;
  heading: string;
  /** A `note` is text that can run to many lines. A `flag` marks what needs attention. */
  kind: 'text' | 'note' | 'count' | 'hours' | 'percent' | 'date' | 'moment' | 'flag';
};

export type ReportAnswer<Row, Totals> = { totals: Totals; rowCount: number; rows: Row[] };

/** A report's page and both its downloads follow this one declaration. */
export type Report<Row, Totals> = {
  /** In its address and its files' names. */
  name: string;
  title: string;
  columns: ReportColumn<Row>[];
  /** Whether an answer holds one page of the rows, or them all. */
  isPaged: boolean;
  rowSchema: z.ZodType<Row>;
  totalsSchema: z.ZodType<Totals>;
};

export const momentSchema = z.string().describe("`YYYY-MM-DD HH:mm` in the department's zone");

/** Infers the types from the schemas, so that the columns are checked against them. */
export function declareReport<Row extends ReportRow, Totals>(
  report: Omit<Report<Row, Totals>, 'columns'> & { columns: ReportColumn<NoInfer<Row>>[] },
): Report<Row, Totals> {
  return report;
}

export function reportAnswerSchema<Row, Totals>(
  report: Report<Row, Totals>,
): z.ZodType<ReportAnswer<Row, Totals>> {
  return z.object({
    totals: report.totalsSchema,
    rowCount: z.int(),
    rows: z.array(report.rowSchema),
  });
}
