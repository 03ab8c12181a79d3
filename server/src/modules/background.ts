import type { Modules } from '.';
import { clearLapsedSessions } from './auth/sessions';
import { clearExpiredCodes } from './auth/signIn';
import { clearOldVisits } from './presence/areaCount';
import { remindAttendees } from './walks/mailQueue';
import { sendWalkMail } from './walks/walkMail';

export async function keepHouse({ context, photos, tiles }: Modules) {
  await clearExpiredCodes(context);
  await clearLapsedSessions(context);
  await clearOldVisits(context);
  await photos.discardUnattached();
  await photos.eraseDiscarded();
  await tiles.trimCache();
}

export async function startBackgroundWork(modules: Modules) {
  const { context } = modules;
  // Finishes an account deletion that a crash interrupted.
  await modules.photos.eraseDiscarded();
  await context.jobs.work('walk_mail', (mail) => sendWalkMail(context, mail));
  await context.jobs.work('walk_reminder', ({ walkId }) => remindAttendees(context, walkId));
  await context.jobs.work('housekeeping', () => keepHouse(modules));
  await context.jobs.repeat('housekeeping', '*/10 * * * *');
}
