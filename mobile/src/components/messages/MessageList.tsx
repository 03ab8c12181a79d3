import type { Message } from '@frutear/core/messages';
import { type Ref, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from 'react-native';
import { useMessageMenu } from '../../hooks/messages/useMessageMenu';
import type { OutboxEntry } from '../../stores/outbox';
import { contentColumn, space } from '../../styles/tokens/spacing';
import { Button } from '../base/Button';
import { LoadingState } from '../base/EmptyState';
import { MessageRow } from './MessageRow';
import { UnsentMessageRow } from './UnsentMessageRow';

const SCROLLED_UP_OFFSET = 80;

export interface MessageListHandle {
  scrollToNewest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  /** Oldest first. */
  messages: Message[];
  unsentEntries: OutboxEntry[];
  utcOffsetMin: number;
  isLoadingOlder: boolean;
  onStartReached: () => void;
}

export function MessageList({
  ref,
  messages,
  unsentEntries,
  utcOffsetMin,
  isLoadingOlder,
  onStartReached,
}: MessageListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Message>>(null);
  const showMessageMenu = useMessageMenu();
  // While the user reads older messages, newer ones are held back so that the list does not move.
  const [maxShownSeq, setMaxShownSeq] = useState(Infinity);
  const newestFirst = useMemo(
    () => messages.filter(({ seq }) => seq <= maxShownSeq).reverse(),
    [messages, maxShownSeq],
  );
  const heldBackCount = messages.length - newestFirst.length;

  function scrollToNewest() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setMaxShownSeq(Infinity);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const isScrolledUp = nativeEvent.contentOffset.y > SCROLLED_UP_OFFSET;
    setMaxShownSeq(isScrolledUp ? (newestFirst[0]?.seq ?? Infinity) : Infinity);
  }

  useImperativeHandle(ref, () => ({ scrollToNewest }));

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={newestFirst}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            previousCreatedAt={newestFirst[index + 1]?.createdAt}
            utcOffsetMin={utcOffsetMin}
            onPress={showMessageMenu}
          />
        )}
        // In an inverted list the header is at the bottom.
        ListHeaderComponent={
          <>
            {unsentEntries.map((entry) => (
              <UnsentMessageRow key={entry.clientId} entry={entry} />
            ))}
          </>
        }
        ListFooterComponent={isLoadingOlder ? <LoadingState /> : null}
        onEndReached={onStartReached}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        initialNumToRender={15}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {heldBackCount > 0 && (
        <Button
          shape="pill"
          variant="floating"
          icon="arrow-down"
          label={t('messages.newCount', { count: heldBackCount })}
          onPress={scrollToNewest}
          style={styles.newMessages}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { ...contentColumn, paddingVertical: space.sm },
  newMessages: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
});
