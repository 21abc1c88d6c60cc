import { PRACTICE_TIMEOUT_MS } from '@wordwren/core';

import type { CallOptions } from '@/services/api/api';

const TRAVEL_MS = 5000;

/** For a call that the model answers: the app outwaits the server, to hear why it gave up. */
export const MODEL_CALL: CallOptions = { timeoutMs: PRACTICE_TIMEOUT_MS + TRAVEL_MS };
