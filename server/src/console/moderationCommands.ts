import { idField } from '@frutear/core/fields';
import { foldText } from '@frutear/core/text';
import { type Command, InvalidArgumentError } from 'commander';
import { OperatorError } from '../errors';
import { recentActions, reviewQueue, showContent } from '../modules/moderation/review';
import { action } from './action';

const ACTIONS_SHOWN = 200;

function parseId(typed: string): string {
  const { data } = idField.safeParse(typed.trim());
  if (!data) throw new InvalidArgumentError('Copy the id from the queue.');
  return data;
}

function parseMonths(typed: string[]): number[] {
  const words = typed.join(' ').match(/[^\s,;]+/g) ?? [''];
  const wrong = words.find((word) => !/^(0?[1-9]|1[0-2])$/.test(word));
  if (wrong !== undefined)
    throw new OperatorError(
      `"${wrong}" is not a month. List numbers from 1 to 12, such as 11,12,1.`,
    );
  return [...new Set(words.map(Number))].sort((a, b) => a - b);
}

export function addModerationCommands(program: Command) {
  const withId = (name: string, description: string) =>
    program.command(name).description(description).argument('<id>', 'from the queue', parseId);

  program
    .command('queue')
    .description('list reported items and pending name suggestions')
    .action(action(({ store }) => reviewQueue(store)));

  withId('show', 'show a tree, walk or message with its reports and context').action(
    action(({ store, dataDir }, id: string) => showContent(store, id, dataDir)),
  );

  for (const [verdict, description] of [
    ['remove', 'take a tree, walk or message down'],
    ['restore', 'show it again, and dismiss its reports'],
  ] as const) {
    withId(verdict, description).action(
      action(async ({ moderator }, id: string) => ({
        done: await moderator.judgeContent(id, verdict),
      })),
    );
  }

  for (const verdict of ['accept', 'reject'] as const) {
    withId(verdict, `${verdict} a name suggestion`).action(
      action(async ({ moderator }, id: string) => ({
        done: await moderator.judgeSuggestion(id, verdict),
      })),
    );
  }

  program
    .command('months <species> <months...>')
    .description('set the months in which a species fruits, as in: months mango 11,12,1,2')
    .action(
      action(async ({ moderator }, species: string, months: string[]) => ({
        done: await moderator.setSeason(
          foldText(species).trim().replace(/\s+/g, '-'),
          parseMonths(months),
        ),
      })),
    );

  for (const [verdict, description] of [
    ['suspend', 'sign an account out everywhere and keep it out'],
    ['reinstate', 'let a suspended account sign in again'],
  ] as const) {
    program
      .command(verdict)
      .description(description)
      .argument('<account>', 'its id or e-mail address')
      .action(
        action(async ({ moderator }, account: string) => ({
          done: await moderator.judgeAccount(account, verdict),
        })),
      );
  }

  program
    .command('log')
    .description(`list the last ${ACTIONS_SHOWN} moderation actions`)
    .action(action(async ({ store }) => ({ actions: await recentActions(store, ACTIONS_SHOWN) })));
}
