import { GrpcStatus } from 'firebase-admin/firestore';
import { allocateJoinCode } from '../../../functions/src/shared/joinCodes';

const mockRandomInt = jest.fn();
jest.mock('node:crypto', () => ({ ...jest.requireActual('node:crypto'), randomInt: () => mockRandomInt() }));

function createCommitError(code) {
  return Object.assign(new Error(`code=${code}`), { code });
}

beforeEach(() => {
  mockRandomInt.mockReset().mockReturnValueOnce(42).mockReturnValue(418_203);
});

it('pads a code to 6 digits', async () => {
  expect(await allocateJoinCode(async () => {})).toBe('000042');
});

it('returns the next code when the first one exists', async () => {
  const commitJoinCode = jest.fn().mockRejectedValueOnce(createCommitError(GrpcStatus.ALREADY_EXISTS));

  expect(await allocateJoinCode(commitJoinCode)).toBe('418203');
});

it('rejects after 10 existing codes', async () => {
  const commitJoinCode = jest.fn().mockRejectedValue(createCommitError(GrpcStatus.ALREADY_EXISTS));

  await expect(allocateJoinCode(commitJoinCode)).rejects.toThrow('MAX_ATTEMPT_COUNT=10');
});

it('does not retry another error', async () => {
  const commitJoinCode = jest.fn().mockRejectedValueOnce(createCommitError(GrpcStatus.UNAVAILABLE));

  await expect(allocateJoinCode(commitJoinCode)).rejects.toThrow('code=14');
});
