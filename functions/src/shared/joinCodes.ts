import { randomInt } from 'node:crypto';
import { JOIN_CODE_LENGTH } from '@protocol/limits';
import { tryCreateDocuments } from './firestore';

const MAX_ATTEMPT_COUNT = 10;

/** Calls `commitJoinCode`, which must `create()` the code's document, until a random code is unused. */
export async function allocateJoinCode(
  commitJoinCode: (joinCode: string) => Promise<unknown>,
): Promise<string> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const joinCode = String(randomInt(10 ** JOIN_CODE_LENGTH)).padStart(JOIN_CODE_LENGTH, '0');
    if (await tryCreateDocuments(commitJoinCode(joinCode))) return joinCode;
  }
  throw new Error(`Found no unused join code in MAX_ATTEMPT_COUNT=${MAX_ATTEMPT_COUNT} attempts`);
}
