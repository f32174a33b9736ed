import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import type { DeviceViews } from '@/device/deviceViews';
import type { ServiceDependencies } from '@/services/serviceContext';
import type { Services } from '@/services/startServices';

export interface AppDependencies extends ServiceDependencies {
  views: DeviceViews;
}

export interface AppContextValue extends Omit<AppDependencies, 'hub'> {
  services: Services;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  invariant(value, 'useAppContext() requires an AppContext provider');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}
