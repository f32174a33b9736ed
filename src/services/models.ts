export type {
  ChatMessage,
  ClassDetails,
  ClassSession,
  CloudLink,
  Note,
  ReceivedFile,
  RecentClass,
} from '@/database/records';

export type LoadStatus = 'loading' | 'loaded' | 'failed';
