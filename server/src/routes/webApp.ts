import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import helmet from 'helmet';
import type { Config } from '../config';

const WEB_EXPORT = fileURLToPath(new URL('../../../mobile/dist/web/', import.meta.url));

export function webAppRoutes({ PUBLIC_URL, EXPO_PUBLIC_SENTRY_DSN }: Config) {
  const origins = (...urls: (string | undefined)[]) =>
    urls.flatMap((url) => (url ? new URL(url).origin : []));
  const securityHeaders = helmet({
    // OpenStreetMap's tile policy requires a Referer.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...origins(PUBLIC_URL)],
        connectSrc: ["'self'", 'data:', 'blob:', ...origins(EXPO_PUBLIC_SENTRY_DSN)],
        upgradeInsecureRequests: null,
      },
    },
  });
  // These files have their content's hash in their names.
  const forGood = (folder: string) =>
    express.static(WEB_EXPORT + folder, { immutable: true, maxAge: '1y', fallthrough: false });

  return Router()
    .use(securityHeaders)
    .use('/_expo', forGood('_expo'))
    .use('/assets', forGood('assets'))
    .use(express.static(WEB_EXPORT, { redirect: false }))
    .get('/{*screen}', (_req, res) => res.sendFile('index.html', { root: WEB_EXPORT }));
}
