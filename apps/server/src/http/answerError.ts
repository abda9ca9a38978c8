import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';

import {
  databaseUnavailable,
  malformedRequest,
  type Reason,
  REFUSAL_STATUS,
  serverError,
  tooLarge,
} from '@rigseat/domain';

import { isUnreachable } from '../db/isUnreachable';
import { Refused } from '../refused';

const MEGABYTE = 1024 * 1024;

// What Express and its body parsers throw at a request that they cannot read.
const unreadableSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
});

function reasonFor(error: unknown): Reason {
  if (error instanceof Refused) return error.reason;
  if (isUnreachable(error)) return databaseUnavailable();

  const unreadable = unreadableSchema.safeParse(error).data;
  if (unreadable?.limit) return tooLarge('This request', `${unreadable.limit / MEGABYTE} MB`);
  return unreadable ? malformedRequest() : serverError();
}

/** The one place where an error becomes HTTP. */
export function answerError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);

  const reason = reasonFor(error);
  if (reason.code === 'server_error') request.log.error({ err: error }, 'A request failed');
  if (reason.code === 'database_unavailable')
    request.log.warn({ err: error }, 'The database is away');
  response.status(REFUSAL_STATUS[reason.code]).json(reason);
}
