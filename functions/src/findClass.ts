import { onCall } from 'firebase-functions/https';
import { callableSchemas, type CallableOutput } from '@protocol/callables';
import { parseRequest } from './shared/callable';
import { findJoinableClass } from './shared/classLookup';
import { JOIN_OPTIONS } from './shared/options';
import { getClientAddress } from './shared/wrongCodeLimit';

export const findClass = onCall(JOIN_OPTIONS, async (request): Promise<CallableOutput<'findClass'>> => {
  const query = parseRequest(callableSchemas.findClass.request, request);
  return findJoinableClass(query, getClientAddress(request));
});
