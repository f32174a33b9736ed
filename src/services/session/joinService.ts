import type { CallableInput, RefusalReason } from '@protocol/callables';
import { withTimeout } from 'es-toolkit';
import { getRefusalReason } from '@/hub/hubClient';
import type { ClassDetails } from '../models';
import type { ServiceContext } from '../serviceContext';
import type { JoinCredentials } from './joinCredentials';
import type { RecentClasses } from './recentClasses';
import type { SessionService } from './sessionService';

const HUB_RESPONSE_TIMEOUT_MS = 5_000;
const SIGN_IN_TIMEOUT_MS = 10_000;

export type JoinError = RefusalReason | 'storage_failed';
export type ClassQuery = CallableInput<'findClass'>;
export type FindClassResult = { classDetails: ClassDetails } | { error: JoinError };

export interface JoinService {
  findClass(query: ClassQuery): Promise<FindClassResult>;
  /** Starts the session and resolves null, or resolves with the cause of the failure. */
  joinClass(classDetails: ClassDetails, name: string): Promise<JoinError | null>;
}

class StorageError extends Error {
  override name = 'StorageError';
}

function throwStorageError(cause: unknown): never {
  throw new StorageError('Local storage rejected a write during joinClass', { cause });
}

export function createJoinService(
  { hub, reportError }: ServiceContext,
  sessionService: SessionService,
  credentials: JoinCredentials,
  recentClasses: RecentClasses,
): JoinService {
  let pendingJoin: Promise<JoinError | null> | null = null;

  function toJoinError(operation: string, error: unknown): JoinError {
    const reason = getRefusalReason(error);
    if (reason) return reason;
    reportError(operation, error);
    return error instanceof StorageError ? 'storage_failed' : 'hub_offline';
  }

  async function findClass(query: ClassQuery): Promise<FindClassResult> {
    try {
      const foundClass = await withTimeout(() => hub.findClass(query), HUB_RESPONSE_TIMEOUT_MS);
      return { classDetails: { ...foundClass, joinCode: query.joinCode } };
    } catch (error) {
      return { error: toJoinError('join.findClass', error) };
    }
  }

  /** Resolves with the student id, after signing in. */
  async function requestMembership(request: CallableInput<'joinClass'>): Promise<string> {
    // A pending leave can still hold the name that the student is asking for.
    await withTimeout(credentials.sendPendingLeaves, HUB_RESPONSE_TIMEOUT_MS).catch((error) =>
      reportError('join.sendPendingLeaves', error),
    );
    try {
      const { token, studentId } = await withTimeout(() => hub.joinClass(request), HUB_RESPONSE_TIMEOUT_MS);
      await withTimeout(() => hub.signIn(token), SIGN_IN_TIMEOUT_MS);
      return studentId;
    } catch (error) {
      const reason = getRefusalReason(error);
      if (reason === 'name_taken' || reason === 'membership_ended') {
        await credentials.discardJoinSecret(request.joinSecret);
      }
      throw error;
    }
  }

  async function runJoin(classDetails: ClassDetails, displayName: string): Promise<JoinError | null> {
    const { classId, joinCode } = classDetails;
    try {
      const joinSecret = await credentials.prepareJoinSecret(classId, displayName).catch(throwStorageError);
      const studentId = await requestMembership({ classId, joinCode, name: displayName, joinSecret });
      const recentClass = { ...classDetails, joinedAt: new Date().toISOString() };
      await sessionService
        .startSession({ ...recentClass, studentId, displayName, joinSecret })
        .catch(throwStorageError);
      recentClasses.addClass(recentClass);
      await credentials.discardJoinSecret(joinSecret);
      return null;
    } catch (error) {
      return toJoinError('join.joinClass', error);
    } finally {
      pendingJoin = null;
    }
  }

  return {
    findClass,
    joinClass(classDetails, name) {
      pendingJoin ??= runJoin(classDetails, name.trim());
      return pendingJoin;
    },
  };
}
