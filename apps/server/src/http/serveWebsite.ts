import express, { type Response, Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const SELF = ["'self'"];
const NONE = ["'none'"];

// helmet's defaults would also upgrade requests to HTTPS, which a server on localhost cannot answer.
const strictPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: NONE,
    scriptSrc: SELF,
    styleSrc: [...SELF, (_request, response) => `'nonce-${(response as Response).locals.nonce}'`],
    imgSrc: SELF,
    fontSrc: SELF,
    connectSrc: SELF,
    baseUri: NONE,
    formAction: NONE,
    frameAncestors: NONE,
  },
});

/** Serves the website's build under /web/. Every address that is not a file gets its one page. */
export function serveWebsite(directory: string): Router {
  const page = readFileSync(path.join(directory, 'index.html'), 'utf8');
  const router = Router({ strict: true });

  router.get(['/', '/web', '/web/index.html'], (_request, response) => response.redirect('/web/'));
  router.use('/web', (request, response, next) => {
    response.locals.nonce = randomBytes(16).toString('base64');
    strictPolicy(request, response, next);
  });

  // An asset's name holds a hash of its content, so a browser may keep it for good.
  router.use(
    '/web/assets',
    express.static(path.join(directory, 'assets'), { immutable: true, maxAge: '1y' }),
  );
  router.use('/web', express.static(directory, { index: false }));
  router.get(/^\/web\/(?!assets\/)/, (_request, response) => {
    response
      .set('Cache-Control', 'no-store')
      .send(page.replaceAll('CSP_NONCE', response.locals.nonce));
  });
  return router;
}
