import type { RequestHandler } from 'express';

import type { Dependencies } from '../../server/src/dependencies';

/** What development adds to one part of the server. */
export type StandIn = {
  /** Handed to `createServer` in place of the real ones. */
  replaces?: Partial<Dependencies>;
  /** Served under `/dev`, for the app's own stand-ins. */
  routes?: RequestHandler;
  /** Adds test logins or sample rows. It runs at every start. */
  seed?: () => Promise<void>;
  /** The start-up report's lines: a part, and what serves it. */
  report: Record<string, string>;
};
