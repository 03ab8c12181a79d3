import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import helmet from 'helmet';
import type { Config } from '../config';

const WEB_EXPORT = fileURLToPath(new URL('../../../mobile/dist/web/', import.meta.url));

export function createWebAppRouter({ PUBLIC_URL, EXPO_PUBLIC_SENTRY_DSN }: Config) {
  const listOrigins = (...urls: (string | undefined)[]) =>
    urls.flatMap((url) => (url ? new URL(url).origin : []));
  const securityHeaders = helmet({
    // OpenStreetMap's tile policy requires a Referer.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...listOrigins(PUBLIC_URL)],
        connectSrc: ["'self'", 'data:', 'blob:', ...listOrigins(EXPO_PUBLIC_SENTRY_DSN)],
        upgradeInsecureRequests: null,
      },
    },
  });
  // The file names in `directory` contain a content hash.
  const serveImmutableFiles = (directory: string) =>
    express.static(WEB_EXPORT + directory, { immutable: true, maxAge: '1y', fallthrough: false });

  return Router()
    .use(securityHeaders)
    .use('/_expo', serveImmutableFiles('_expo'))
    .use('/assets', serveImmutableFiles('assets'))
    .use(express.static(WEB_EXPORT, { redirect: false }))
    .get('/{*screen}', (_req, res) => res.sendFile('index.html', { root: WEB_EXPORT }));
}
