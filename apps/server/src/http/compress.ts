import compression from 'compression';
import type { RequestHandler } from 'express';
import { constants } from 'node:zlib';

/** The default levels take three times as long over a month, for a tenth fewer bytes. */
export function compress(): RequestHandler {
  // Each chunk is a trip to a worker thread, and a typical month fits in one of these.
  const chunkSize = 64 * 1024;
  const brotli = { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };
  // A smaller answer fits in a connection's first packets, so compressing it saves no trip.
  return compression({ threshold: '8kb', chunkSize, level: 2, brotli });
}
