import express from 'express';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import request from 'supertest';
import { afterAll, expect, test } from 'vitest';

import { serveWebsite } from '../serveWebsite';

const build = mkdtempSync(path.join(tmpdir(), 'rigseat-website-'));
mkdirSync(path.join(build, 'assets'));
writeFileSync(path.join(build, 'index.html'), '<meta nonce="CSP_NONCE">');
writeFileSync(path.join(build, 'assets/index-a1b2.js'), '');
afterAll(() => rmSync(build, { recursive: true }));

const get = (address) => request(express().use(serveWebsite(build))).get(address);
const nonceOf = (page) => /nonce="(.+)"/.exec(page.text)[1];

test("the server's own address leads to the website", async () => {
  const response = await get('/');

  expect(response.headers.location).toBe('/web/');
});

test('a mailed link gets the page, which no cache may keep', async () => {
  const response = await get('/web/invitation?token=abc');

  expect(response).toMatchObject({ status: 200, headers: { 'cache-control': 'no-store' } });
});

test('a browser may keep an asset for a year', async () => {
  const response = await get('/web/assets/index-a1b2.js');

  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test('an asset of an older build is not answered with the page', async () => {
  const response = await get('/web/assets/index-old.js');

  expect(response.status).toBe(404);
});

test('the policy allows our own scripts, and styles with the nonce of the page', async () => {
  const page = await get('/web/');

  expect(page.headers['content-security-policy']).toContain(
    `default-src 'none';script-src 'self';style-src 'self' 'nonce-${nonceOf(page)}';`,
  );
});

test('no two pages share a nonce', async () => {
  const [first, second] = await Promise.all([get('/web/'), get('/web/')]);

  expect(nonceOf(first)).not.toBe(nonceOf(second));
});
