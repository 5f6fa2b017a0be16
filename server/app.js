import { notFound } from '@awaybook/rules/errors/general';
import express from 'express';
import pinoHttp from 'pino-http';
import { answerError } from './http/answerError.js';
import { securityHeaders } from './http/securityHeaders.js';
import { serveRoute } from './http/serveRoute.js';
import { serializers } from './log.js';
import { routes } from './routes.js';

function refuseUnknown() {
  throw notFound('address');
}

function createApi(services) {
  const api = express.Router();
  api.use((_req, res, next) => {
    res.setHeader('Cache-Control', 'no-store');
    next();
  });
  for (const route of routes)
    api[route.method.toLowerCase()](route.path, serveRoute(route, services));
  return api.use(refuseUnknown);
}

/** The API under /api, and `webApp` (an Express handler) for everything else. */
export function createApp(services, webApp) {
  return express()
    .set('trust proxy', services.settings.trustProxy)
    .disable('etag')
    .use(pinoHttp({ logger: services.log, serializers }))
    .use(securityHeaders(services.settings))
    .use('/api', createApi(services))
    .use('/', webApp, refuseUnknown, answerError);
}
