import { getOpenRequests, hasPresenterEnded, isStudentConnected } from '@dev/hub/client/classState';

function createCommand(type, recipientId, mode?) {
  return { id: `${type}-${recipientId}`, type, recipientId, payload: { requestId: 'r1', mode } };
}

describe('getOpenRequests', () => {
  const demoStarts = [
    createCommand('capture_start', 's1', 'demo'),
    createCommand('capture_start', 's2', 'demo'),
  ];
  const presentationStarts = [
    createCommand('capture_start', 's1', 'presenting'),
    createCommand('relay_start', 'all'),
  ];

  it('groups the recipients of one request', () => {
    expect(getOpenRequests(demoStarts)).toEqual([
      { requestId: 'r1', mode: 'demo', recipientIds: ['s1', 's2'] },
    ]);
  });

  it('keeps a demo open while one recipient has no stop command', () => {
    expect(getOpenRequests([...demoStarts, createCommand('capture_stop', 's1')])).toHaveLength(1);
  });

  it('omits a demo that is stopped for every recipient', () => {
    const stops = [createCommand('capture_stop', 's1'), createCommand('capture_stop', 's2')];

    expect(getOpenRequests([...demoStarts, ...stops])).toEqual([]);
  });

  it('keeps a presentation open while its relay runs', () => {
    expect(getOpenRequests([...presentationStarts, createCommand('capture_stop', 's1')])).toHaveLength(1);
  });

  it('omits a presentation whose capture and relay are stopped', () => {
    const stops = [createCommand('capture_stop', 's1'), createCommand('relay_stop', 'all')];

    expect(getOpenRequests([...presentationStarts, ...stops])).toEqual([]);
  });
});

describe('hasPresenterEnded', () => {
  it.each([
    ['presenting', 'active', undefined, false],
    ['presenting', 'active', 'capture_started', false],
    ['presenting', 'active', 'capture_denied', true],
    ['presenting', 'active', 'capture_failed', true],
    ['presenting', 'active', 'capture_stopped', true],
    ['presenting', 'left', 'capture_started', true],
    ['presenting', 'kicked', undefined, true],
    ['demo', 'active', 'capture_denied', false],
  ])('in mode %s with membership %s and ack %s is %s', (mode, status, ackStatus, expected) => {
    const state = {
      roster: [{ studentId: 's1', status }],
      commands: [createCommand('capture_start', 's1', mode)],
      acks: ackStatus ? [{ commandId: 'capture_start-s1', studentId: 's1', status: ackStatus }] : [],
    };

    expect(hasPresenterEnded(state, { requestId: 'r1', mode, recipientIds: ['s1'] })).toBe(expected);
  });
});

describe('isStudentConnected', () => {
  it.each([
    [14_999, true],
    [15_000, false],
  ])('%d ms after the last heartbeat is %s', (hubTime, expected) => {
    expect(isStudentConnected({ lastSeenAt: 0 }, hubTime)).toBe(expected);
  });
});
