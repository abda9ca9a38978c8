import type { Request } from 'express';
import type { z } from 'zod';

import { invalidInput, notFound } from '@rigseat/domain';

import { Refused } from '../refused';

export type Input<Params, Query, Body> = { params: Params; query: Query; body: Body };

export type InputSchemas<Params, Query, Body> = {
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
};

const MOST_FAULTS = 20;

function refuseValues(error: z.ZodError): never {
  const fields = new Map<string, string>();
  for (const issue of error.issues.slice(0, MOST_FAULTS)) {
    const field = issue.path.join('.') || 'body';
    if (!fields.has(field)) fields.set(field, issue.message);
  }
  throw new Refused(invalidInput(Object.fromEntries(fields)));
}

// An id that is malformed names nothing, like one that is unknown.
function refusePath(error: z.ZodError): never {
  const hasBadId = error.issues.some(
    (issue) => issue.code === 'invalid_format' && issue.format === 'guid',
  );
  if (hasBadId) throw new Refused(notFound('id'));
  refuseValues(error);
}

function parse<Value>(
  schema: z.ZodType<Value> | undefined,
  value: unknown,
  refuse: (error: z.ZodError) => never,
): Value {
  if (!schema) return undefined as Value;
  const result = schema.safeParse(value);
  return result.success ? result.data : refuse(result.error);
}

export function parseInput<Params, Query, Body>(
  schemas: InputSchemas<Params, Query, Body>,
  request: Request,
): Input<Params, Query, Body> {
  return {
    params: parse(schemas.params, request.params, refusePath),
    query: parse(schemas.query, request.query, refuseValues),
    body: parse(schemas.body, request.body ?? {}, refuseValues),
  };
}
