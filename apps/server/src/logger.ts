import { type DestinationStream, type Level, type Logger, pino } from 'pino';

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  // PostgreSQL's errors quote the values at fault, and the body parser's quote the body.
  const redact = { paths: ['err.detail', 'err.where', 'err.body', 'err.client'], remove: true };
  return pino({ level, redact }, destination);
}
