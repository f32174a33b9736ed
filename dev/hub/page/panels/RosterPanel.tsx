import { UserMinusIcon, UsersIcon } from '@heroicons/react/24/outline';
import type { ReactElement } from 'react';
import type { RosterEntry } from '../../client/classObserver';
import {
  getAckStatus,
  getActiveStudents,
  getCaptureStatus,
  getOpenRequests,
  isStudentConnected,
} from '../../client/classState';
import { AckPill } from '../components/AckPill';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { Panel } from '../components/Panel';
import { SimulationButton } from '../components/SimulationButton';
import { useAction, useHub, useHubState } from '../hooks';

/** The student's ack of the open request: of `capture_start` for a sender, of `relay_start` for a watcher. */
function RequestAck({ studentId }: { studentId: string }): ReactElement | null {
  const state = useHubState();
  const request = getOpenRequests(state.commands).at(-1);
  if (!request) return null;
  if (request.recipientIds.includes(studentId)) {
    return <AckPill status={getCaptureStatus(state, request.requestId, studentId)} />;
  }
  const relayStart = state.commands.find(
    ({ type, payload }) => type === 'relay_start' && payload.requestId === request.requestId,
  );
  return relayStart ? <AckPill status={getAckStatus(state.acks, relayStart.id, studentId)} /> : null;
}

export function RosterPanel(): ReactElement {
  const { controller } = useHub();
  const { roster, hubTime } = useHubState();
  const [isPending, runCommand] = useAction('指令沒有送出，請再試一次。');
  const students = getActiveStudents(roster);

  function renderStudent(student: RosterEntry): ReactElement {
    const { studentId, name } = student;
    const isConnected = isStudentConnected(student, hubTime);
    return (
      <li key={studentId} className="row" aria-label={name}>
        <span className="avatar" aria-hidden>
          {Array.from(name).at(-1)}
        </span>
        <div className="grow">
          <strong>{name}</strong>
          <div className="pill-row">
            <span className={`connection ${isConnected ? 'connected' : ''}`}>
              {isConnected ? '已連線' : '未連線'}
            </span>
            <RequestAck studentId={studentId} />
          </div>
        </div>
        <button
          className="button tinted"
          aria-label={`請${name}發表`}
          disabled={isPending}
          onClick={() => runCommand(() => controller.startPresenter(student))}
        >
          發表
        </button>
        <IconButton
          icon={UserMinusIcon}
          label={`將${name}移出課堂`}
          disabled={isPending}
          onClick={() => runCommand(() => controller.kickStudent(studentId))}
        />
      </li>
    );
  }

  return (
    <Panel title="學生名單" badge={`${students.length} 人`}>
      {students.length > 0 ? (
        <ul className="list">{students.map(renderStudent)}</ul>
      ) : (
        <Notice icon={UsersIcon} title="還沒有學生加入" description="開啟學生預覽，或加入模擬學生。" />
      )}
      <SimulationButton />
    </Panel>
  );
}
