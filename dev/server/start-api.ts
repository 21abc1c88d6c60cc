import { createDependencies } from '../../server/src/dependencies';
import { openInfrastructure } from '../../server/src/infrastructure';
import { readSettings } from '../../server/src/settings';
import { devDatabaseUrl, ensureDatabase } from './database';
import { startDevServer, type DevServer } from './dev-server';

/** Creates and migrates the database, then starts the API with its stand-ins. */
export async function startApi(): Promise<DevServer> {
  const settings = readSettings({
    CORS_ORIGINS: '*',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: devDatabaseUrl(),
  });
  await ensureDatabase(settings.DATABASE_URL);
  return startDevServer(await createDependencies(await openInfrastructure(settings)));
}
