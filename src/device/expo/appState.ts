import { AppState } from 'react-native';
import type { Unsubscribe } from '@/utils/subscriptions';

export function addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => listener(appState === 'active'));
  return () => subscription.remove();
}
