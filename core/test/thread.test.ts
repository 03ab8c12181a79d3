import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../../test/support/samples';
import { MESSAGES_PER_PAGE } from '../src/messages';
import { convertPageToRange, insertMessage, mergeRange, trimThread } from '../src/thread';

const MAX_SEQ = 400;

const createMessage = (seq) => ({ id: `message-${seq}`, seq });
const sortAscending = (seqs) => seqs.toSorted((a, b) => a - b);
const seqArbitrary = fc.integer({ min: 1, max: MAX_SEQ });
const messagesArbitrary = fc
  .uniqueArray(seqArbitrary, { maxLength: 300, size: 'max' })
  .map((seqs) => sortAscending(seqs).map(createMessage));

function readPageBackwards(serverMessages, throughSeq) {
  const candidates = serverMessages.filter(({ seq }) => seq <= throughSeq);
  const page = {
    messages: candidates.slice(-MESSAGES_PER_PAGE),
    more: candidates.length > MESSAGES_PER_PAGE,
  };
  return convertPageToRange(page, throughSeq);
}

function loadOlderPages(thread, serverMessages) {
  let loaded = thread;
  while (loaded.afterSeq > 0)
    loaded = mergeRange(loaded, readPageBackwards(serverMessages, loaded.afterSeq));
  return loaded;
}

test('messages inserted in any order, with duplicates, end up sorted and unique', () => {
  fc.assert(
    fc.property(fc.array(seqArbitrary), (seqs) => {
      const thread = [...seqs, ...seqs]
        .map(createMessage)
        .reduce(insertMessage, { messages: [], afterSeq: 0 });
      assert.deepEqual(thread.messages, sortAscending([...new Set(seqs)]).map(createMessage));
    }),
    SEEDED,
  );
});

test('paging backwards loads every message once', () => {
  fc.assert(
    fc.property(messagesArbitrary, (messages) => {
      const latest = mergeRange(undefined, readPageBackwards(messages, MAX_SEQ));
      assert.deepEqual(loadOlderPages(latest, messages).messages, messages);
    }),
    SEEDED,
  );
});

test('paging backwards restores a trimmed thread', () => {
  fc.assert(
    fc.property(messagesArbitrary, (messages) => {
      const trimmed = trimThread({ messages, afterSeq: 0 });
      assert.ok(trimmed.messages.length <= MESSAGES_PER_PAGE);
      assert.deepEqual(loadOlderPages(trimmed, messages).messages, messages);
    }),
    SEEDED,
  );
});

test('a refetched range drops removed messages and keeps newer ones', () => {
  const thread = { messages: [1, 2, 3, 4].map(createMessage), afterSeq: 0 };
  const range = { messages: [1, 3].map(createMessage), afterSeq: 0, throughSeq: 3 };
  assert.deepEqual(mergeRange(thread, range).messages, [1, 3, 4].map(createMessage));
});
