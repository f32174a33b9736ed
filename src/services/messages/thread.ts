import type { MessageDocument } from '@protocol/documents';
import { MAX_MESSAGE_LENGTH } from '@protocol/limits';
import { countCodePoints, hasVisibleCharacter } from '@protocol/text';
import { partition, sortBy, uniqBy } from 'es-toolkit';
import type { Thread } from '@/database/records';
import type { WithId } from '@/hub/hubClient';
import type { ChatMessage } from '../models';

export type MessageTextError = 'empty' | 'too_long';

export function getMessageTextError(text: string): MessageTextError | null {
  if (!hasVisibleCharacter(text)) return 'empty';
  return countCodePoints(text.trim()) > MAX_MESSAGE_LENGTH ? 'too_long' : null;
}

function toChatMessage({ id, sender, text, sentAt }: WithId<MessageDocument>): ChatMessage {
  return { id, sender, text, sentAt: new Date(sentAt).toISOString(), status: 'sent', canAutoRetry: false };
}

/** Sent messages are in server order. Unsent ones follow in the order of writing, as their device time is not comparable. */
export function mergeServerMessages(
  messages: ChatMessage[],
  documents: WithId<MessageDocument>[],
): ChatMessage[] {
  const mergedMessages = uniqBy([...documents.map(toChatMessage), ...messages], ({ id }) => id);
  const [sentMessages, unsentMessages] = partition(mergedMessages, ({ status }) => status === 'sent');
  return [...sortBy(sentMessages, ['sentAt']), ...unsentMessages];
}

export function getUnreadMessages({ messages, lastReadAt }: Thread): ChatMessage[] {
  return messages.filter(
    ({ sender, sentAt }) => sender === 'teacher' && (lastReadAt === null || sentAt > lastReadAt),
  );
}
