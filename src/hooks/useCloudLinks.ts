import { useStore } from 'zustand';
import { useServices } from '@/context/appContext';
import type { CloudLink } from '@/services/models';

/** Returns null until the first list arrives. */
export function useCloudLinks(): CloudLink[] | null {
  return useStore(useServices().links.store).links;
}
