import { fileURLToPath } from 'node:url';

import { z } from 'zod';

const DEFAULT_DATA_DIR = fileURLToPath(new URL('../../.data', import.meta.url));

/** Setting one of a group needs the rest. */
const SETTING_GROUPS = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['VOICE_SERVER_URL', 'VOICE_SERVER_VOICES'],
  ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'],
] as const;

const optionalText = z.string().optional();
const optionalHttpUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .optional();
const list = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is missing')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(3000),
  HOST: optionalText,
  TRUSTED_PROXIES: z.coerce.number('must be a number').int().min(0).default(0),
  CORS_ORIGINS: list.default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  DATA_DIR: z.string().default(DEFAULT_DATA_DIR),

  DICTIONARY_SOURCE: optionalText,
  MODELS_DIR: optionalText,
  TESSDATA_DIR: optionalText,
  MODEL_SERVER_URL: optionalHttpUrl,
  MODEL_SERVER_MODEL: optionalText,
  MODEL_SERVER_KEY: optionalText,
  VOICE_SERVER_URL: optionalHttpUrl,
  VOICE_SERVER_VOICES: list.optional(),
  VOICE_SERVER_MODEL: optionalText,
  VOICE_SERVER_KEY: optionalText,

  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' })
    .optional(),
  MAIL_FROM: optionalText,
  APPLE_CLIENT_IDS: list.default([]),
  GOOGLE_CLIENT_IDS: list.default([]),

  APNS_KEY_FILE: optionalText,
  APNS_KEY_ID: optionalText,
  APNS_TEAM_ID: optionalText,
  APNS_BUNDLE_ID: optionalText,
  APNS_SANDBOX: z.stringbool().default(false),
  FCM_SERVICE_ACCOUNT_FILE: optionalText,
});

export type Settings = z.infer<typeof settingsSchema>;

function missingFromGroups(given: Partial<Record<string, string>>): string[] {
  return SETTING_GROUPS.flatMap((group) => {
    const present = group.find((name) => given[name]);
    if (!present) return [];
    return group.filter((name) => !given[name]).map((name) => `${name} is needed with ${present}`);
  });
}

/** Throws one line that names every missing or wrong setting. A blank value counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data: settings, error } = settingsSchema.safeParse(given);
  const wrong = error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? [];
  const faults = [...wrong, ...missingFromGroups(given)];
  if (settings && faults.length === 0) return settings;
  throw new Error(`Check the settings: ${faults.join('; ')}.`);
}
