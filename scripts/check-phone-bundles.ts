import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const TOOLING = /^\/?(dev|test|bench)\/|@wordwren\/dev/;

/** Every file that went into the platform's bundle in `dist/`, as its source map names them. */
function sourcesOf(platform: string): string[] {
  const folder = join('dist/_expo/static/js', platform);
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap(
      (file) =>
        (JSON.parse(readFileSync(join(folder, file), 'utf8')) as { sources: string[] }).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = sourcesOf(platform);
  if (!sources.includes('/app/create-app.tsx'))
    throw new Error(`The ${platform} source map does not name the app's files.`);
  const tooling = sources.filter((source) => TOOLING.test(source));
  if (tooling.length > 0) throw new Error(`The ${platform} bundle holds ${tooling.join(', ')}.`);
  console.log(
    `The ${platform} bundle has ${sources.length} modules, and none from dev/, test/ or bench/.`,
  );
}
