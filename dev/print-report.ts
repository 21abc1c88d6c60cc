import type { DevServer } from './server/dev-server';

/** Says where things are, and which parts are real and which are stand-ins. */
export function printReport(
  { port, dependencies, report }: DevServer,
  appAddresses: [string, string][] = [],
): void {
  const { DATABASE_URL, DICTIONARY_SOURCE, VOICE_SERVER_URL } = dependencies.settings;
  const database = new URL(DATABASE_URL);
  const sections: [string, string][][] = [
    [
      ...appAddresses,
      ['API', `http://localhost:${port}`],
      ['Database', database.host + database.pathname],
    ],
    [
      [
        'Dictionary',
        `real: starter words now, the full one ${DICTIONARY_SOURCE ? `from ${DICTIONARY_SOURCE}` : 'downloaded'} on first use`,
      ],
      [
        'Audio',
        `real: ${VOICE_SERVER_URL ? 'the voice server, then ' : ''}Piper voices, with eSpeak until one is ready`,
      ],
      ['Camera scan', 'real: Tesseract'],
      ...report,
    ],
  ];
  const width = Math.max(...sections.flat().map(([name]) => name.length));
  const toLine = ([name, value]: [string, string]) => `  ${name.padEnd(width)}  ${value}`;
  const body = sections.map((rows) => rows.map(toLine).join('\n')).join('\n\n');
  console.log(`\nWordwren is running. Ctrl-C stops it.\n\n${body}\n`);
}
