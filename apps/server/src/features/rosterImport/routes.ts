import express from 'express';
import { z } from 'zod';

import {
  correctionsSchema,
  importedSchema,
  ROSTER_LIMITS,
  rosterPreviewSchema,
} from '@rigseat/domain/admin';

import { departmentRoute, type Route, setUpRoute } from '../../http/route';
import { applyImport } from './applyImport';
import { previewImport } from './previewImport';

const file = {
  readBody: express.raw({ limit: `${ROSTER_LIMITS.megabytes}mb`, type: () => true }),
  body: z.instanceof(Buffer, { error: 'Send the bytes of a roster file' }),
};

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Send valid JSON');
    return z.NEVER;
  }
}

// The body is the file itself, so the corrections travel in the address.
const previewQuerySchema = z.object({
  corrections: z
    .string()
    .transform(parseJson)
    .pipe(correctionsSchema)
    .optional()
    .describe(`JSON with any of ${Object.keys(correctionsSchema.shape).join(', ')}`),
});

const importQuerySchema = previewQuerySchema.extend({
  fingerprint: z.string().optional().describe("The preview's, to apply only what it showed"),
});

export const rosterImportRoutes: Route[] = [
  departmentRoute({
    method: 'post',
    path: '/roster/preview',
    access: 'admin',
    summary: 'Shows what importing a CSV, TSV or .xlsx roster would do, and changes nothing',
    ...file,
    query: previewQuerySchema,
    answer: rosterPreviewSchema,
    handle: ({ tx, body, query }) => previewImport(tx, body, query.corrections),
  }),
  setUpRoute({
    method: 'post',
    path: '/roster/import',
    summary: 'Imports a roster, whole or not at all. It removes nobody and invites nobody',
    ...file,
    query: importQuerySchema,
    answer: importedSchema,
    handle: ({ tx, caller, body, query }) => applyImport(tx, caller, { bytes: body, ...query }),
  }),
];
