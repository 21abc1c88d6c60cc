import { randomInt } from 'node:crypto';

import type { ModelRequest } from '../engines/model-server/model-server';

/** Left to choose its own theme, a model writes much the same thing every time. */
export function randomTheme(themes: string[]): ModelRequest<unknown>['messages'] {
  return [{ role: 'user', content: themes[randomInt(themes.length)] ?? '' }];
}
