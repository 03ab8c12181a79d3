import type { Avatar } from '@frutear/core/avatar';
import { changeProfile, openAccount } from '@frutear/server/modules/accounts/profile';
import type { Context } from '@frutear/server/services/context';

const WALKERS: Record<string, [nickname: string, Avatar]> = {
  pitanga: ['Pitanga 48', { body: 3, hat: 4, shirt: 2, color: '#E8593C' }],
  uvaia: ['Uvaia 12', { body: 0, hat: 0, shirt: 0, color: '#F2A516' }],
  caju: ['Caju 7', { body: 2, hat: 3, shirt: 4, color: '#7B4FB0' }],
  inga: ['Ingá 31', { body: 1, hat: 1, shirt: 1, color: '#1E8CA8' }],
  figo: ['Figo 58', { body: 4, hat: 5, shirt: 3, color: '#F2A516' }],
  amora: ['Amora 23', { body: 5, hat: 2, shirt: 5, color: '#D9558C' }],
};

export const TEST_LOGINS = Object.keys(WALKERS).map((name) => `${name}@frutear.test`);

/** The sample walkers' ids, in the order of their logins. Any that is missing is made. */
export async function sampleWalkers(context: Context): Promise<string[]> {
  const ids = [];
  for (const [index, [nickname, avatar]] of Object.values(WALKERS).entries()) {
    const walker = await openAccount(context.db, TEST_LOGINS[index]!, 'en', context.clock.now());
    if (!walker.avatar)
      await changeProfile(context, walker.id, { nickname, avatar, showInCount: true });
    ids.push(walker.id);
  }
  return ids;
}
