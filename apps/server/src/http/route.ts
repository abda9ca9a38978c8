import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';

import { isOfficer, type Role, wrongRole } from '@rigseat/domain';

import { inDepartment, type Tx } from '../db/transaction';
import { lockSetUp } from '../features/departments/queries';
import { authenticate, type Caller, callerIn } from '../features/sessions/authenticate';
import type { Session } from '../features/sessions/queries';
import { authenticateKey } from '../features/tracker/keys';
import { Refused } from '../refused';
import type { Services } from '../services';
import { type Input, type InputSchemas, parseInput } from './parseInput';
import { readToken } from './readToken';

type Call = { services: Services; request: Request; response: Response };

type Declaration<Params, Query, Body, Answer> = InputSchemas<Params, Query, Body> & {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** A route without an answer replies 204. */
  answer?: z.ZodType<Answer>;
  /** For a body that is not JSON. */
  readBody?: RequestHandler;
  /** For an answer that is not JSON. */
  send?(response: Response, answer: Answer): void;
};

/** Made only by the functions below, so no route exists without saying who may call it. */
export type Route = Declaration<unknown, unknown, unknown, unknown> & {
  access: 'anyone' | 'account' | 'tracker' | Role;
  run(call: Call): Promise<unknown>;
};

export function publicRoute<Params, Query, Body, Answer = void>(
  route: Declaration<Params, Query, Body, Answer> & {
    handle(call: Call & Input<Params, Query, Body>): Promise<NoInfer<Answer>>;
  },
): Route {
  async function run(call: Call): Promise<Answer> {
    return route.handle({ ...call, ...parseInput(route, call.request) });
  }
  return { ...route, access: 'anyone', run };
}

/** For a signed-in account, outside any one department. */
export function accountRoute<Params, Query, Body, Answer = void>(
  route: Declaration<Params, Query, Body, Answer> & {
    handle(
      call: Call & Input<Params, Query, Body> & { session: Session },
    ): Promise<NoInfer<Answer>>;
  },
): Route {
  async function run(call: Call): Promise<Answer> {
    const session = await authenticate(call.services, readToken(call.request));
    return route.handle({ ...call, ...parseInput(route, call.request), session });
  }
  return { ...route, access: 'account', run };
}

/** Runs in one transaction that sees only the caller's department. */
export function departmentRoute<Params, Query, Body, Answer = void>(
  route: Declaration<Params, Query, Body, Answer> & {
    access: Role;
    /** A Buffer is the answer, already written as JSON. */
    handle(
      call: Input<Params, Query, Body> & { tx: Tx; caller: Caller },
    ): Promise<NoInfer<Answer> | Buffer>;
  },
): Route {
  async function run({ services, request }: Call): Promise<Answer | Buffer> {
    const session = await authenticate(services, readToken(request));
    const caller = callerIn(session, request.get('x-department-id'));
    if (route.access === 'admin' && caller.role !== 'admin') throw new Refused(wrongRole('admin'));
    if (route.access === 'officer' && !isOfficer(caller.role))
      throw new Refused(wrongRole('officer'));

    const input = parseInput(route, request);
    return inDepartment(services, caller, (tx) => route.handle({ ...input, tx, caller }));
  }
  return { ...route, run };
}

/** For an admin's change to the set-up or the roster. A department's go one at a time. */
export function setUpRoute<Params, Query, Body, Answer = void>(
  route: Declaration<Params, Query, Body, Answer> & {
    handle(call: Input<Params, Query, Body> & { tx: Tx; caller: Caller }): Promise<NoInfer<Answer>>;
  },
): Route {
  return departmentRoute({
    ...route,
    access: 'admin',
    async handle(call) {
      await lockSetUp(call.tx);
      return route.handle(call);
    },
  });
}

/** For the certification tracker, in the department whose key it sends. */
export function trackerRoute<Params, Query, Body, Answer = void>(
  route: Declaration<Params, Query, Body, Answer> & {
    handle(call: Input<Params, Query, Body> & { tx: Tx }): Promise<NoInfer<Answer>>;
  },
): Route {
  async function run({ services, request }: Call): Promise<Answer> {
    const owner = await authenticateKey(services, readToken(request));
    const input = parseInput(route, request);
    return inDepartment(services, owner, async (tx) => {
      await lockSetUp(tx);
      return route.handle({ ...input, tx });
    });
  }
  return { ...route, access: 'tracker', run };
}
