import { z } from 'zod';

import { dateSchema, idSchema } from '../../api/fields';
import { roleSchema } from '../../api/me';

export const ROSTER_LIMITS = {
  megabytes: 5,
  unpackedMegabytes: 50,
  rows: 10_000,
  columns: 500,
} as const;

const columnUseSchema = z.enum([
  'name',
  'firstName',
  'lastName',
  'email',
  'phone',
  'role',
  'rank',
  'status',
  // Its cells name qualifications.
  'list',
  // Its dates belong to the one qualification that the list beside it names.
  'listExpiry',
  // Its heading names a qualification, and a mark or a date says who holds it.
  'card',
  // Its heading names a qualification, and its dates say when that expires.
  'expiry',
  'ignored',
]);
export type ColumnUse = z.infer<typeof columnUseSchema>;

const dateOrderSchema = z.enum(['monthFirst', 'dayFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

const qualificationChoiceSchema = z.union([z.enum(['add', 'skip']), z.object({ key: z.string() })]);
export type QualificationChoice = z.infer<typeof qualificationChoiceSchema>;

const roleChoiceSchema = z.enum([...roleSchema.options, 'unchanged']);
export type RoleChoice = z.infer<typeof roleChoiceSchema>;

const statusChoiceSchema = z.enum(['active', 'inactive', 'unchanged']);
export type StatusChoice = z.infer<typeof statusChoiceSchema>;

/** What the admin says in place of the guesses. */
export const correctionsSchema = z
  .strictObject({
    sheet: z.string(),
    /** 0 for a file without headings. */
    headingRow: z.int().min(0),
    /** By the column's index, from 0. */
    columns: z.record(z.string(), columnUseSchema),
    /** These three go by the word in the file. */
    qualifications: z.record(z.string(), qualificationChoiceSchema),
    roles: z.record(z.string(), roleChoiceSchema),
    statuses: z.record(z.string(), statusChoiceSchema),
    skipsUnknownQualifications: z.boolean(),
    dateOrder: dateOrderSchema,
    leftOutRows: z.array(z.int()),
  })
  .partial();
export type Corrections = z.infer<typeof correctionsSchema>;

/** A word that the file uses, and what it is taken to mean. Null waits for the admin. */
export type Term<Choice> = { text: string; choice: Choice | null };

function termsSchema<Choice>(choice: z.ZodType<Choice>): z.ZodType<Term<Choice>[]> {
  return z.array(z.object({ text: z.string(), choice: choice.nullable() }));
}

/** A problem of the file as a whole has no `displayName`. */
const problemSchema = z.object({
  row: z.int(),
  message: z.string(),
  displayName: z.string().optional(),
});

/** A member as the import would leave them. */
const plannedMemberSchema = z.object({
  row: z.int(),
  memberId: idSchema.nullable(),
  outcome: z.enum(['new', 'changed', 'same']),
  displayName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  role: roleSchema,
  active: z.boolean(),
  qualifications: z.array(z.string()),
  certifications: z.array(z.object({ qualification: z.string(), expiresOn: dateSchema })),
  changes: z.array(z.string()),
  losesQualification: z.boolean(),
  /** Worth a look, but no bar to importing. */
  notes: z.array(z.string()),
});
export type PlannedMember = z.infer<typeof plannedMemberSchema>;

export const rosterPreviewSchema = z.object({
  /** A row that has a problem is not among them. */
  members: z.array(plannedMemberSchema),
  problems: z.array(problemSchema),
  /** Totals, footers and repeated headings. */
  passedOverRows: z.array(z.int()),
  sheets: z.array(z.string()),
  sheet: z.string(),
  headingRow: z.int(),
  columns: z.array(
    z.object({ index: z.int(), heading: z.string(), example: z.string(), use: columnUseSchema }),
  ),
  qualifications: termsSchema(qualificationChoiceSchema),
  roles: termsSchema(roleChoiceSchema),
  statuses: termsSchema(statusChoiceSchema),
  /** Their keys hold only within this preview. */
  newQualifications: z.array(z.object({ key: z.string(), name: z.string() })),
  dateOrder: dateOrderSchema,
  /** A date of the file whose meaning depends on the order, and how it was read. */
  dateExample: z.object({ text: z.string(), date: dateSchema.nullable() }).nullable(),
  /** Sent with the import, it makes sure that what is applied is what was previewed. */
  fingerprint: z.string(),
});
export type RosterPreview = z.infer<typeof rosterPreviewSchema>;

export const importedSchema = z.object({ added: z.int(), changed: z.int(), unchanged: z.int() });
export type Imported = z.infer<typeof importedSchema>;
