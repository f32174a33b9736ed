import { isSameDay } from 'date-fns/isSameDay';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useServices } from '@/context/appContext';
import { usePrivacyCover } from '@/hooks/usePrivacyCover';
import type { ChatMessage } from '@/services/models';
import { SPACING } from '@/theme';
import { formatDay } from '@/utils/formatting';
import { AppText } from '../common/AppText';
import { useTabIndex } from '../common/FocusLayer';
import { PageColumn } from '../common/PageColumn';
import { MessageBubble } from './MessageBubble';

interface MessageListProps {
  /** Oldest first. */
  messages: ChatMessage[];
  onRetry(messageId: string): void;
}

export function MessageList({ messages, onRetry }: MessageListProps): ReactNode {
  const { loadOlderMessages } = useServices().messages;
  const { isCovered, revealItem } = usePrivacyCover();
  const tabIndex = useTabIndex();
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);

  return (
    <FlatList
      inverted
      // A hardware keyboard can scroll only a list that takes focus.
      tabIndex={tabIndex ?? 0}
      data={newestFirst}
      keyExtractor={({ id }) => id}
      renderItem={({ item: message, index }) => {
        const olderMessage = newestFirst[index + 1];
        const startsDay = !olderMessage || !isSameDay(olderMessage.sentAt, message.sentAt);
        return (
          <PageColumn width="reading">
            {startsDay && (
              <AppText centered size="caption" color="secondaryText" style={styles.daySeparator}>
                {formatDay(message.sentAt)}
              </AppText>
            )}
            <MessageBubble
              message={message}
              isCovered={isCovered(message.id)}
              onReveal={revealItem}
              onRetry={onRetry}
            />
          </PageColumn>
        );
      }}
      initialNumToRender={15}
      windowSize={5}
      onEndReached={loadOlderMessages}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
  daySeparator: { paddingVertical: SPACING.sm },
});
