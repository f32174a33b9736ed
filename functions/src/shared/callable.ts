import { HttpsError, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import { z } from 'zod';
import type { RefusalReason } from '@protocol/callables';
import type { MembershipStatus } from '@protocol/documents';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  invalid_request: 'invalid-argument',
  invalid_code: 'not-found',
  hub_offline: 'failed-precondition',
  rate_limited: 'resource-exhausted',
  invalid_name: 'invalid-argument',
  name_taken: 'already-exists',
  class_full: 'resource-exhausted',
  membership_ended: 'permission-denied',
};

export function createRefusal(
  reason: RefusalReason,
  message: string,
  code = ERROR_CODES[reason],
): HttpsError {
  return new HttpsError(code, message, { reason });
}

export function createMembershipEndedRefusal(studentId: string, status: MembershipStatus): HttpsError {
  const message = `The membership of studentId=${studentId} has status=${status}`;
  return new HttpsError(ERROR_CODES.membership_ended, message, { reason: 'membership_ended', status });
}

export function parseRequest<Data>(schema: z.ZodType<Data>, request: CallableRequest<unknown>): Data {
  const result = schema.safeParse(request.data);
  if (!result.success) throw createRefusal('invalid_request', z.prettifyError(result.error));
  return result.data;
}

/** Returns the caller's uid, and throws unless the caller has the teacher role. */
export function requireTeacherId({ auth }: CallableRequest<unknown>): string {
  if (!auth) throw createRefusal('invalid_request', 'The request has no ID token', 'unauthenticated');
  if (auth.token.role !== 'teacher') {
    throw createRefusal(
      'invalid_request',
      `uid=${auth.uid} lacks the claim role=teacher`,
      'permission-denied',
    );
  }
  return auth.uid;
}
