// Writes src/db/tables.ts from the migrations. Run `npm run db:types` after changing one.
import { Cli } from 'kysely-codegen';
import { fileURLToPath } from 'node:url';

import { databaseUrl, dropDatabase, prepareDatabase } from './databases';

const name = `rigseat_types_${process.pid}`;

// PostgreSQL calls every column of a view nullable. These come from columns that are not.
const scheduledSpotColumns = {
  id: 'string',
  seat_id: 'string',
  position: 'number',
  label: 'string',
  required_quals: 'string[]',
  required: 'boolean',
  start: 'Instant',
  end: 'Instant',
  shift_id: 'string',
  shift_name: 'string',
  shift_start: 'Instant',
  shift_end: 'Instant',
  is_home_shift: 'boolean',
  station: 'string',
  has_report: 'boolean',
  has_live_trade: 'boolean',
};

const columns = {
  ...Object.fromEntries(
    Object.entries(scheduledSpotColumns).map(([column, type]) => [
      `scheduled_spots.${column}`,
      type,
    ]),
  ),
  'members.lead_hours': 'Generated<1 | 12 | 24>',
};

try {
  await prepareDatabase(name);
  await new Cli().generate({
    url: databaseUrl(name),
    dialect: 'postgres',
    outFile: fileURLToPath(new URL('../src/db/tables.ts', import.meta.url)),
    includePattern: 'public.*',
    excludePattern: 'public.migrations',
    camelCase: true,
    customImports: { Instant: '@rigseat/domain' },
    typeMapping: { timestamptz: 'Instant', date: 'string', int8: 'number', numeric: 'number' },
    overrides: { columns },
  });
} finally {
  await dropDatabase(name);
}
