import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { ServiceDependencies } from '@/services/serviceContext';
import { startServices, type Services } from '@/services/startServices';

/** Runs the services while the component is mounted. Returns null until they have started. */
export function useServiceStartup({ device, hub, reportError }: ServiceDependencies): Services | null {
  const [services, setServices] = useState<Services | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const startup = startServices({ device, hub, reportError }).catch(showBoundary);
    void startup.then((startedServices) => setServices(startedServices ?? null));
    return () => void startup.then((startedServices) => startedServices?.dispose());
  }, [device, hub, reportError, showBoundary]);

  return services;
}
