import type { RateLimit } from '../http/rate-limiter';

const HOUR_SECONDS = 3600;

/** For each network address on each route that signs in. It allows for a class on one Wi-Fi. */
export const CALLER_LIMIT = { perMinute: 40 };

/** For each e-mail address, whether or not it has an account. */
export const PASSWORD_TRIES: RateLimit = {
  name: 'password tries',
  attempts: 10,
  seconds: HOUR_SECONDS / 4,
};

/** For each e-mail address. Each code brings new tries, so these also bound guessing. */
export const CODE_REQUESTS: RateLimit[] = [
  { name: 'codes an hour', attempts: 5, seconds: HOUR_SECONDS },
  { name: 'codes a day', attempts: 10, seconds: 24 * HOUR_SECONDS },
];
