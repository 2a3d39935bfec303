// Runs the development server on a new database, beside an endpoint that stands in for the operator.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import {
  dropDatabase,
  LOCAL_DATABASE_URL,
  replaceDatabaseName,
} from '../../../server/src/db/databases.ts';
import { createPool } from '../../../server/src/db/pool.ts';
import { createLogger } from '../../../server/src/logger.ts';
import { setApproval } from '../../../server/src/modules/vendors/service.ts';
import { systemClock } from '../../../server/src/time/clock.ts';

const serverUrl = process.env.DATABASE_URL ?? LOCAL_DATABASE_URL;
const databaseUrl = replaceDatabaseName(serverUrl, `soma_sync_${process.pid}`);
const context = { pool: createPool(databaseUrl, createLogger('silent')), clock: systemClock };

const operator = createServer(async (request, response) => {
  await setApproval(context, (await json(request)) as Parameters<typeof setApproval>[1]);
  response.end();
});
await once(operator.listen(0, '127.0.0.1'), 'listening');
process.send?.(`http://127.0.0.1:${(operator.address() as AddressInfo).port}`);

process.env.DATABASE_URL = databaseUrl;
// This import resolves when the server has shut down.
await import('../../../dev/server/main.ts');
await context.pool.end();
await dropDatabase(databaseUrl);
process.exit(0);
