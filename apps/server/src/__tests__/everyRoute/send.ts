import { WEBSITE_HEADER } from '@rigseat/domain/admin';

import { aClient } from '../../../test/harness';
import { routes } from '../../routes';

export const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

export const ROUTE_NAMES = routes.map(nameOf);

export function headersOf({ token, departmentId }) {
  return {
    [WEBSITE_HEADER]: '1',
    ...(token && { Authorization: `Bearer ${token}`, 'X-Department-Id': departmentId }),
  };
}

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

// Percent signs are left alone, so that a broken escape reaches the server as one.
function forAddress(value) {
  return encodeURIComponent(asText(value).toWellFormed()).replaceAll('%25', '%');
}

// Node refuses to send any other character in a header.
function forHeader(value) {
  return asText(value).replaceAll(/[^ -~\u0080-\u00FF]/g, '?');
}

/** Calls a route by its name, such as "GET /shifts/:id". */
export function send(name, { params = {}, query = {}, headers, body }) {
  const [method, pattern] = name.split(' ');
  const path = pattern.replaceAll(/:(\w+)/g, (_match, key) => forAddress(params[key]));
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    [value].flat().map((each) => `${key}=${forAddress(each)}`),
  );

  const request = aClient()[method.toLowerCase()](`${path}?${pairs.join('&')}`);
  for (const [key, value] of Object.entries(headers)) request.set(key, forHeader(value));
  return request
    .serialize((bytes) => bytes)
    .send(Buffer.isBuffer(body) ? body : JSON.stringify(body));
}
