import type { Walk } from '@frutear/core/walks';
import { threadIsOpen } from '@frutear/core/walkState';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useReadReceipt } from '../../hooks/messages/useReadReceipt';
import { useThread } from '../../hooks/messages/useThread';
import { useClockValue } from '../../hooks/useClockValue';
import { getServerTimeMs } from '../../lib/serverTime';
import { useOutboxStore } from '../../stores/outbox';
import { Callout } from '../base/Callout';
import { EmptyState } from '../base/EmptyState';
import { KeyboardResizingView } from '../base/KeyboardViews';
import { QueryFallback } from '../base/QueryFallback';
import { Footer } from '../base/Screen';
import { Composer } from './Composer';
import { MessageList, type MessageListHandle } from './MessageList';

export function MessagesTab({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const listRef = useRef<MessageListHandle>(null);
  const { query, loadOlderMessages, isLoadingOlder } = useThread(walk.id);
  const isOpen = useClockValue(() => threadIsOpen(walk, getServerTimeMs()));
  const outboxEntries = useOutboxStore((state) => state.entries);
  const messages = query.data?.messages ?? [];
  // The socket can deliver a message before its POST request returns.
  const unsentEntries = outboxEntries.filter(
    (entry) =>
      entry.walkId === walk.id && !messages.some(({ clientId }) => clientId === entry.clientId),
  );
  const isEmpty = messages.length === 0 && unsentEntries.length === 0;
  useReadReceipt(walk.id, messages.at(-1)?.seq ?? 0, walk.unreadCount);

  return (
    <KeyboardResizingView style={{ flex: 1 }}>
      {isEmpty && (
        // A ScrollView shrinks, so the open keyboard cannot push the composer off a small screen.
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          {query.data ? (
            <EmptyState
              icon="message-outline"
              title={t('messages.empty')}
              message={isOpen ? t('messages.emptyHint') : undefined}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollView>
      )}
      {!isEmpty && (
        <MessageList
          ref={listRef}
          messages={messages}
          unsentEntries={unsentEntries}
          utcOffsetMin={walk.utcOffsetMin}
          isLoadingOlder={isLoadingOlder}
          onStartReached={loadOlderMessages}
        />
      )}
      <Footer>
        {isOpen ? (
          <Composer walkId={walk.id} onSend={() => listRef.current?.scrollToNewest()} />
        ) : (
          <Callout icon="lock-outline" message={t('errors.thread_closed')} />
        )}
      </Footer>
    </KeyboardResizingView>
  );
}
