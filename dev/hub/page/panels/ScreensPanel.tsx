import { PresentationChartBarIcon, Squares2X2Icon, StopIcon } from '@heroicons/react/24/outline';
import type { ReactElement } from 'react';
import { getActiveStudents, getCaptureStatus, getOpenRequests } from '../../client/classState';
import { Notice } from '../components/Notice';
import { Panel } from '../components/Panel';
import { StudentScreen } from '../components/StudentScreen';
import { useAction, useHub, useHubState } from '../hooks';

const MODE_LABELS = { presenting: '發表', demo: '多人示範' };

export function ScreensPanel(): ReactElement {
  const { controller } = useHub();
  const state = useHubState();
  const [isPending, runCommand] = useAction('指令沒有送出，請再試一次。');
  const students = getActiveStudents(state.roster);
  const request = getOpenRequests(state.commands).at(-1);

  if (!request) {
    return (
      <Panel
        title="學生畫面"
        action={
          <button
            className="button primary"
            disabled={isPending || students.length === 0}
            onClick={() => runCommand(controller.startDemo)}
          >
            <Squares2X2Icon />
            開始多人示範
          </button>
        }
      >
        <div className="screens idle">
          <Notice
            icon={PresentationChartBarIcon}
            title="目前沒有人分享螢幕"
            description="請一位學生發表，全班都會看到；或開始多人示範，並排比較大家的畫面。"
          />
        </div>
      </Panel>
    );
  }

  const { requestId, mode, recipientIds } = request;
  return (
    <Panel
      title="學生畫面"
      badge={`${MODE_LABELS[mode]}中`}
      action={
        <button
          className="button danger"
          disabled={isPending}
          onClick={() => runCommand(controller.stopOpenRequests)}
        >
          <StopIcon />
          {`結束${MODE_LABELS[mode]}`}
        </button>
      }
    >
      <div className={`screens ${mode}`} key={requestId}>
        {students
          .filter(({ studentId }) => recipientIds.includes(studentId))
          .map((student) => (
            <StudentScreen
              key={student.studentId}
              student={student}
              requestId={requestId}
              status={getCaptureStatus(state, requestId, student.studentId)}
            />
          ))}
      </div>
    </Panel>
  );
}
