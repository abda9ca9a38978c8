const NETWORK_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'EPIPE',
];
// PostgreSQL's classes for connection faults, exhausted resources and shutdowns.
const POSTGRES_CODES = /^(08|53|57P)/;
// pg gives its own connection errors no code.
const PG_MESSAGES =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether an error means that the database is away, and not that a query is wrong. */
export function isUnreachable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  // A stopped PostgreSQL takes its Unix socket's file away.
  const couldNotConnect = 'syscall' in error && error.syscall === 'connect';
  return (
    couldNotConnect ||
    NETWORK_CODES.includes(code) ||
    POSTGRES_CODES.test(code) ||
    PG_MESSAGES.test(error.message)
  );
}
