import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { callableSchemas, type CallableOutput } from '@protocol/callables';
import { CLASSES_PATH, getJoinCodePath } from '@protocol/paths';
import { parseRequest, requireTeacherId } from './shared/callable';
import { allocateJoinCode } from './shared/joinCodes';
import { DEFAULT_OPTIONS } from './shared/options';

export const createClass = onCall(
  DEFAULT_OPTIONS,
  async (request): Promise<CallableOutput<'createClass'>> => {
    const teacherId = requireTeacherId(request);
    const { name, hubHost, hubPort } = parseRequest(callableSchemas.createClass.request, request);
    const firestore = getFirestore();
    const classRef = firestore.collection(CLASSES_PATH).doc();

    const joinCode = await allocateJoinCode((candidateCode) =>
      firestore
        .batch()
        .create(classRef, { name, teacherId, hubHost, hubPort })
        .create(firestore.doc(getJoinCodePath(candidateCode)), { classId: classRef.id, teacherId })
        .commit(),
    );
    return { classId: classRef.id, joinCode };
  },
);
