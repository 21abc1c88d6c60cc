import '../server/src/load-env-file';

import { devDatabaseUrl, ensureDatabase } from './server/database';

process.env.DATABASE_URL = devDatabaseUrl();
// If PostgreSQL refuses, the command meets the same fault and explains it.
await ensureDatabase(process.env.DATABASE_URL).catch(() => {});
await import('../server/src/dictionary/import-command');
