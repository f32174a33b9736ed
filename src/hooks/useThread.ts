import { useStore } from 'zustand';
import { useServices } from '@/context/appContext';
import { getUnreadMessages } from '@/services/messages/thread';
import type { ChatMessage } from '@/services/models';

export function useMessageDraft(): string {
  return useStore(useServices().messages.draftStore).text;
}

export function useThread(): { messages: ChatMessage[]; unreadCount: number } {
  const thread = useStore(useServices().messages.store);
  return { messages: thread.messages, unreadCount: getUnreadMessages(thread).length };
}
