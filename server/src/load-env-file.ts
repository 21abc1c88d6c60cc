import { existsSync } from 'node:fs';

const ENV_FILE = new URL('../../.env', import.meta.url);

// What the environment already sets wins over the file.
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
