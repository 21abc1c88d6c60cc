import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies';
import { ApiError } from './http/api-error';
import { errorReplies } from './http/error-replies';
import { requestLog } from './http/request-log';
import { serveRoute } from './http/serve-route';
import { allRoutes } from './routes';

const PREFLIGHT_CACHE_SECONDS = 7200;
const COMPRESS_FROM_BYTES = 8192;

/** iOS would otherwise keep replies on disk, with the token that asked for them. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createServer(dependencies: Dependencies): Express {
  const { settings, log } = dependencies;
  const origin = settings.CORS_ORIGINS.includes('*') ? '*' : settings.CORS_ORIGINS;

  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.disable('etag');
  app.use(requestLog(log));
  app.use(helmet());
  app.use(forbidCaching);
  app.use(cors({ origin, exposedHeaders: '*', maxAge: PREFLIGHT_CACHE_SECONDS }));
  app.use(compression({ threshold: COMPRESS_FROM_BYTES }));

  for (const route of allRoutes(dependencies)) {
    app[route.contract.method](route.contract.path, serveRoute(dependencies, route));
  }

  app.use(() => {
    throw new ApiError('not_found', 'There is no such route.');
  });
  app.use(errorReplies(log));
  return app;
}
