import fc from 'fast-check';
import { commandSchema } from '@protocol/commands';

fc.configureGlobal({ seed: 1 });

const ENVELOPE = {
  recipientId: 'all',
  issuedAt: { seconds: 1, nanoseconds: 0 },
  expiresAt: { seconds: 2, nanoseconds: 0 },
};

it.each([
  ['capture_start', { requestId: 'request-1', mode: 'presenting' }],
  ['capture_stop', { requestId: 'request-1' }],
  ['relay_start', { requestId: 'request-1', presenterId: 'student-1', presenterName: '小明' }],
  ['relay_stop', { requestId: 'request-1' }],
  ['file_offer', { transferId: 'transfer-1' }],
  ['links_update', {}],
  ['kick', {}],
])('parses %s', (type, payload) => {
  const command = commandSchema.parse({ ...ENVELOPE, type, payload });

  expect(command).toEqual({ type, payload, recipientId: 'all', issuedAt: 1_000, expiresAt: 2_000 });
});

it('drops the fields that a later protocol version adds', () => {
  const command = commandSchema.parse({
    ...ENVELOPE,
    type: 'kick',
    payload: { reason: 'late' },
    priority: 1,
  });

  expect(command).toEqual({
    type: 'kick',
    payload: {},
    recipientId: 'all',
    issuedAt: 1_000,
    expiresAt: 2_000,
  });
});

it.each([
  ['an unknown type', { type: 'lock_screen', payload: {} }],
  ['no payload', { type: 'kick' }],
  ['an unknown mode', { type: 'capture_start', payload: { requestId: 'request-1', mode: 'idle' } }],
  ['a path as transferId', { type: 'file_offer', payload: { transferId: '../students/a' } }],
])('rejects a command with %s', (_description, body) => {
  expect(commandSchema.safeParse({ ...ENVELOPE, ...body }).success).toBe(false);
});

it('rejects an arbitrary payload without throwing', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('capture_start', 'relay_start', 'file_offer'),
      fc.anything(),
      (type, payload) => {
        expect(commandSchema.safeParse({ ...ENVELOPE, type, payload }).success).toBe(false);
      },
    ),
  );
});
