import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { callableSchemas, type CallableOutput } from '@protocol/callables';
import { getClassPath, getJoinCodePath, JOIN_CODES_PATH } from '@protocol/paths';
import { createRefusal, parseRequest, requireTeacherId } from './shared/callable';
import { allocateJoinCode } from './shared/joinCodes';
import { DEFAULT_OPTIONS } from './shared/options';

export const rotateJoinCode = onCall(
  DEFAULT_OPTIONS,
  async (request): Promise<CallableOutput<'rotateJoinCode'>> => {
    const teacherId = requireTeacherId(request);
    const { classId } = parseRequest(callableSchemas.rotateJoinCode.request, request);
    const firestore = getFirestore();

    const classSnapshot = await firestore.doc(getClassPath(classId)).get();
    if (classSnapshot.get('teacherId') !== teacherId) {
      throw createRefusal(
        'invalid_request',
        `uid=${teacherId} is not the teacher of classId=${classId}`,
        'permission-denied',
      );
    }

    const joinCode = await allocateJoinCode((candidateCode) =>
      firestore.runTransaction(async (transaction) => {
        const oldCodes = await transaction.get(
          firestore.collection(JOIN_CODES_PATH).where('classId', '==', classId),
        );
        // create() precedes delete(), so a candidateCode equal to the old code is rejected too.
        transaction.create(firestore.doc(getJoinCodePath(candidateCode)), { classId, teacherId });
        for (const oldCode of oldCodes.docs) transaction.delete(oldCode.ref);
      }),
    );
    return { joinCode };
  },
);
