import { walkStateAt } from '@frutear/core/walkState';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../../db/schema/accounts';
import { attendance, walks } from '../../db/schema/walks';
import type { Context } from '../../services/context';
import type { JobData } from '../../services/jobs';
import { composeLetter } from '../mail/letter';
import { walkVisibleTo } from '../visibility';
import { seatOf } from './access';
import { walkUrl } from './walkViews';

const WORDS = {
  en: {
    changed: [
      'Walk changed',
      'The organiser changed the time or the meeting point. This is the plan now.',
    ],
    cancelled: ['Walk cancelled', 'This walk was cancelled.'],
    withdrawn: ['Walk taken down', 'A walk that you joined was taken down by the moderators.'],
    reminder: ['Reminder', 'Your walk starts soon. Bring a bag and some water.'],
    meet: 'Meeting point',
    open: 'Open the walk',
    footer: 'You get this because you joined the walk. You can turn walk e-mails off in Settings.',
  },
  'pt-BR': {
    changed: [
      'Caminhada alterada',
      'Quem organiza mudou o horário ou o ponto de encontro. O plano agora é este.',
    ],
    cancelled: ['Caminhada cancelada', 'Esta caminhada foi cancelada.'],
    withdrawn: [
      'Caminhada removida',
      'Uma caminhada em que você entrou foi removida pela moderação.',
    ],
    reminder: ['Lembrete', 'Sua caminhada começa em breve. Leve uma sacola e água.'],
    meet: 'Ponto de encontro',
    open: 'Abrir a caminhada',
    footer:
      'Você recebe este e-mail porque entrou na caminhada. Dá para desligar esses e-mails em Ajustes.',
  },
} as const;

/** Sends one queued mail, if what it would say is still true and its reader still wants it. */
export async function sendWalkMail(
  { db, clock, mailer, config }: Context,
  { walkId, userId, kind }: JobData['walk_mail'],
) {
  const [seat] = await db
    .select({ walk: walks, visible: walkVisibleTo(userId), to: users.email, locale: users.locale })
    .from(attendance)
    .innerJoin(walks, eq(walks.id, attendance.walkId))
    .innerJoin(users, eq(users.id, attendance.userId))
    .where(and(seatOf(userId, walkId), users.walkEmails, isNull(users.suspendedAt)));
  if (!seat || seat.walk.endsAt <= clock.now()) return;
  const { walk, visible, to, locale } = seat;

  const state = walkStateAt(walk, clock.now().getTime());
  const stillTrue = {
    changed: visible && state !== 'cancelled',
    cancelled: visible,
    reminder: visible && state === 'scheduled',
    withdrawn: walk.status === 'removed' && state !== 'cancelled',
  };
  if (!stillTrue[kind]) return;

  const {
    meet,
    open,
    footer,
    [kind]: [topic, lead],
  } = WORDS[locale];
  const when = new Intl.DateTimeFormat(locale === 'en' ? 'en-GB' : locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: walk.timeZone,
    timeZoneName: 'short',
  }).formatRange(walk.startsAt, walk.endsAt);

  const content = visible
    ? {
        subject: `${topic}: ${walk.title}`,
        heading: walk.title,
        paragraphs: [lead, when, ...(walk.meetNote ? [`${meet}: ${walk.meetNote}`] : [])],
        link: { label: open, url: walkUrl(config, walkId) },
      }
    : { subject: topic, heading: topic, paragraphs: [lead, when] };
  await mailer.send(composeLetter({ to, locale, footer, ...content }));
}
