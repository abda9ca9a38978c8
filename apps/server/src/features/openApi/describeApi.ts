import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { idSchema, refusalSchema, roleSchema } from '@rigseat/domain';

import type { Route } from '../../http/route';

const session = [{ session: [] }];

const CALLERS: Record<Route['access'], Pick<RouteConfig, 'description' | 'security'>> = {
  anyone: { description: 'Needs no sign-in.', security: [] },
  account: { description: 'For any signed-in account.', security: session },
  member: { description: "For the department's members.", security: session },
  officer: { description: 'For officers and admins.', security: session },
  admin: { description: 'For admins.', security: session },
  tracker: { description: 'For the certification tracker.', security: [{ departmentKey: [] }] },
};

const departmentHeaderSchema = z.object({
  'X-Department-Id': idSchema.optional().describe('Needed by an account in several departments'),
});

export function describeApi(routes: Route[], publicUrl: string): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
    description: 'The token from /auth/login or /auth/mfa',
  });
  registry.registerComponent('securitySchemes', 'departmentKey', {
    type: 'http',
    scheme: 'bearer',
    description: 'A key that an admin made with /tracker/keys',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Rigseat', version: '1' },
    servers: [{ url: publicUrl }],
  });
}

function describeRoute(route: Route): RouteConfig {
  const isInDepartment = roleSchema.safeParse(route.access).success;
  return {
    method: route.method,
    path: route.path.replaceAll(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    ...CALLERS[route.access],
    request: {
      params: route.params instanceof z.ZodObject ? route.params : undefined,
      query: route.query instanceof z.ZodObject ? route.query : undefined,
      headers: isInDepartment ? departmentHeaderSchema : undefined,
      body: route.readBody ? asFile('application/octet-stream') : route.body && asJson(route.body),
    },
    responses: {
      ...describeAnswer(route),
      default: { description: 'A refusal', ...asJson(refusalSchema) },
    },
  };
}

function describeAnswer({ answer, send }: Route): RouteConfig['responses'] {
  if (send) return { 200: { description: 'A file', ...asFile('*/*') } };
  return answer
    ? { 200: { description: 'The answer', ...asJson(answer) } }
    : { 204: { description: 'Done' } };
}

function asJson(schema: z.ZodType): ZodRequestBody {
  return { content: { 'application/json': { schema } } };
}

function asFile(type: string): ZodRequestBody {
  return { content: { [type]: { schema: { type: 'string', format: 'binary' } } } };
}
