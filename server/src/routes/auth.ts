import { codeRequest, signOutRequest, verifyRequest } from '@frutear/core/auth';
import { closestLocale } from '@frutear/core/locale';
import { Router } from 'express';
import type { Modules } from '../modules';
import { networkOf, parse, requireSession } from './requests';

export function authRoutes({ signIn, sessions }: Modules) {
  return Router()
    .post('/code', async (req, res) => {
      const { email, locale = closestLocale(req.get('Accept-Language') ?? '') } = parse(
        codeRequest,
        req.body,
      );
      res.status(202).json(await signIn.sendCode(email, locale, networkOf(req)));
    })
    .post('/verify', async (req, res) => {
      const { email, code } = parse(verifyRequest, req.body);
      res.json(await signIn.verifyCode(email, code));
    })
    .post('/sign-out', requireSession(sessions), async (req, res) => {
      await sessions.signOut(req.session, parse(signOutRequest, req.body).everywhere);
      res.sendStatus(204);
    });
}
