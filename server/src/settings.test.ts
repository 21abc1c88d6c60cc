import { expect, test } from 'vitest';

import { readSettings } from './settings';

const DATABASE_URL = 'postgres://localhost/wordwren';

test('every missing or wrong setting is named', () => {
  expect(() => readSettings({ PORT: 'high' })).toThrow(
    'Check the settings: DATABASE_URL is missing; PORT must be a number.',
  );
});

test('half of a group is refused', () => {
  expect(() => readSettings({ DATABASE_URL, SMTP_URL: 'smtp://localhost' })).toThrow(
    'MAIL_FROM is needed with SMTP_URL',
  );
});

test('blank values count as unset, and lists are trimmed', () => {
  const settings = readSettings({
    DATABASE_URL,
    MODEL_SERVER_URL: ' ',
    PORT: '',
    GOOGLE_CLIENT_IDS: 'a, b,',
  });
  expect(settings).toMatchObject({
    MODEL_SERVER_URL: undefined,
    PORT: 3000,
    GOOGLE_CLIENT_IDS: ['a', 'b'],
  });
});
