import { readDatabaseUrl } from './config.ts';
import { runMigrations } from './db/migrations.ts';

const migrationNames = await runMigrations(readDatabaseUrl(process.env));
console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
