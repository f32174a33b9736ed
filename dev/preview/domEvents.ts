import type { Unsubscribe } from '@/utils/subscriptions';

export function addDomListener(
  target: EventTarget,
  type: string,
  listener: (event: Event) => void,
): Unsubscribe {
  target.addEventListener(type, listener);
  return () => target.removeEventListener(type, listener);
}
