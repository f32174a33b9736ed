import type { Database } from '@/database/database';
import type { Device } from '@/device/device';
import type { HubClient } from '@/hub/hubClient';
import type { ReportError } from '@/utils/errorReporter';
import type { SessionStore } from './session/sessionStore';

/** What an entry point supplies. */
export interface ServiceDependencies {
  device: Device;
  hub: HubClient;
  reportError: ReportError;
}

/** What every service receives. */
export interface ServiceContext extends ServiceDependencies {
  database: Database;
  sessionStore: SessionStore;
}
