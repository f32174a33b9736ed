import { useStore } from 'zustand';
import { useServices } from '@/context/appContext';
import type { FrameLayers } from '@/services/relay/frameBuffer';
import type { RelayState } from '@/services/relay/relayService';

export function useRelayState(): RelayState {
  return useStore(useServices().relay.store);
}

export function useHasFrame(): boolean {
  return useStore(useServices().relay.frameBuffer.store, ({ visibleFrame }) => visibleFrame !== null);
}

export function useFrameLayers(): FrameLayers {
  return useStore(useServices().relay.frameBuffer.store);
}
