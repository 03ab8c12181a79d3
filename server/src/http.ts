import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { Refusal } from './errors';
import type { Modules } from './modules';
import { authRoutes } from './routes/auth';
import { pathRoutes, placeRoutes, streetNameRoutes } from './routes/geography';
import { healthRoutes } from './routes/health';
import { meRoutes } from './routes/me';
import { messageRoutes } from './routes/messages';
import { photoRoutes } from './routes/photos';
import { answerRefusals } from './routes/refusals';
import { readJson, requireSession } from './routes/requests';
import { blockRoutes, reportRoutes } from './routes/safety';
import { seasonRoutes, speciesRoutes } from './routes/species';
import { tileRoutes } from './routes/tiles';
import { treeRoutes } from './routes/trees';
import { planningRoutes, walkRoutes } from './routes/walks';
import { createWebAppRouter } from './routes/webApp';

export function createHttpApp(modules: Modules) {
  const { config, clock, log } = modules.context;
  const signedIn = [requireSession(modules.sessions), readJson];

  const app = express()
    .set('trust proxy', config.TRUST_PROXY)
    .disable('etag')
    .disable('x-powered-by');
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions(), compression());
  app.get('/', (_req, res) => res.redirect('/app'));
  app.use('/app', createWebAppRouter(config));

  // Any origin may call: there are no cookies, so a page can do nothing without a token.
  app.use(
    cors({ exposedHeaders: 'ETag,Retry-After,Server-Time', maxAge: 86_400 }),
    (_req, res, next) => {
      res.setHeader('Cache-Control', 'no-store').setHeader('Server-Time', clock.now().getTime());
      next();
    },
  );
  app.use('/trees', signedIn, treeRoutes(modules));
  app.use('/season', signedIn, seasonRoutes(modules));
  app.use('/tiles', tileRoutes(modules));
  app.use('/walks/:id/messages', signedIn, messageRoutes(modules));
  app.use('/walks', signedIn, walkRoutes(modules));
  app.use('/planning', signedIn, planningRoutes(modules));
  app.use('/route', signedIn, pathRoutes(modules));
  app.use('/street-names', signedIn, streetNameRoutes(modules));
  app.use('/place', signedIn, placeRoutes(modules));
  app.use('/species', signedIn, speciesRoutes(modules));
  app.use('/photos', photoRoutes(modules));
  app.use('/me', signedIn, meRoutes(modules));
  app.use('/reports', signedIn, reportRoutes(modules));
  app.use('/blocks', signedIn, blockRoutes(modules));
  app.use('/auth', readJson, authRoutes(modules));
  app.use('/health', healthRoutes(modules));
  app.use((_req, _res, next) => next(new Refusal('not_found')));
  app.use(answerRefusals(log));
  return app;
}
