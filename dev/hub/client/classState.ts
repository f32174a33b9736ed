import type { WithId } from '@/hub/hubClient';
import type { Ack, AckStatus, HubCommand } from '@protocol/commands';
import type { LinkDocument, MessageDocument, TransferDocument } from '@protocol/documents';
import { HEARTBEAT_INTERVAL_MS, MAX_MISSED_HEARTBEAT_COUNT } from '@protocol/limits';
import type { RosterEntry } from './classObserver';
import type { CaptureRequest } from './commandWriter';

/** The documents of one class, as the teacher observes them. */
export interface ClassState {
  hubTime: number;
  roster: RosterEntry[];
  commands: HubCommand[];
  acks: Ack[];
  messages: WithId<MessageDocument>[];
  links: WithId<LinkDocument>[];
  transfers: WithId<TransferDocument>[];
}

export function getActiveStudents(roster: RosterEntry[]): RosterEntry[] {
  return roster
    .filter(({ status }) => status === 'active')
    .sort((first, second) => first.name.localeCompare(second.name, 'zh-TW'));
}

export function isStudentConnected({ lastSeenAt }: RosterEntry, hubTime: number): boolean {
  return hubTime - lastSeenAt < HEARTBEAT_INTERVAL_MS * MAX_MISSED_HEARTBEAT_COUNT;
}

/** Returns the requests that lack one of their stop commands, oldest first. */
export function getOpenRequests(commands: HubCommand[]): CaptureRequest[] {
  const requests = new Map<string, CaptureRequest>();
  for (const { type, payload, recipientId } of commands) {
    if (type !== 'capture_start') continue;
    const recipientIds = requests.get(payload.requestId)?.recipientIds ?? [];
    requests.set(payload.requestId, { ...payload, recipientIds: [...recipientIds, recipientId] });
  }

  function countCommands(type: 'capture_stop' | 'relay_stop', requestId: string): number {
    return commands.filter((command) => command.type === type && command.payload.requestId === requestId)
      .length;
  }

  return Array.from(requests.values()).filter(
    ({ requestId, mode, recipientIds }) =>
      countCommands('capture_stop', requestId) < recipientIds.length ||
      (mode === 'presenting' && countCommands('relay_stop', requestId) === 0),
  );
}

export function getAckStatus(acks: Ack[], commandId: string, studentId: string): AckStatus | undefined {
  return acks.find((ack) => ack.commandId === commandId && ack.studentId === studentId)?.status;
}

/** Returns the student's answer to a capture request, or undefined while there is none. */
export function getCaptureStatus(
  { commands, acks }: Pick<ClassState, 'commands' | 'acks'>,
  requestId: string,
  studentId: string,
): AckStatus | undefined {
  return commands
    .filter(({ type, payload }) => type === 'capture_start' && payload.requestId === requestId)
    .map(({ id }) => getAckStatus(acks, id, studentId))
    .find((status) => status !== undefined);
}

/** True when `request` is a presentation whose presenter declined, failed, stopped or is no longer a member. */
export function hasPresenterEnded(
  state: ClassState,
  { requestId, mode, recipientIds }: CaptureRequest,
): boolean {
  const presenter = state.roster.find(({ studentId }) => recipientIds.includes(studentId));
  if (mode !== 'presenting' || !presenter) return false;
  const captureStatus = getCaptureStatus(state, requestId, presenter.studentId);
  return (
    presenter.status !== 'active' || (captureStatus !== undefined && captureStatus !== 'capture_started')
  );
}
