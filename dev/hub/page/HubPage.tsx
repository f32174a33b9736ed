import { Square2StackIcon, XMarkIcon } from '@heroicons/react/24/outline';
import type { ReactElement } from 'react';
import { IconButton } from './components/IconButton';
import { dismissError, useErrorStore } from './errorStore';
import { useAction, useHub, useHubState } from './hooks';
import { FilesPanel } from './panels/FilesPanel';
import { InboxPanel } from './panels/InboxPanel';
import { JoinPanel } from './panels/JoinPanel';
import { LinksPanel } from './panels/LinksPanel';
import { RosterPanel } from './panels/RosterPanel';
import { ScreensPanel } from './panels/ScreensPanel';

export function HubPage(): ReactElement {
  const { controller } = useHub();
  const { teacherClass, isRunning } = useHubState();
  const { message: errorMessage } = useErrorStore();
  const [, runStart] = useAction('無法啟動教師端，請再試一次。');

  return (
    <div className="page">
      <header className="page-header">
        <Square2StackIcon className="logo" />
        <div className="grow">
          <p>同窗 教師端・開發用</p>
          <h1>{teacherClass.className}</h1>
        </div>
        <label className="switch">
          <span role="status">{isRunning ? '上課中' : '已停止，學生連不上課堂'}</span>
          <input
            type="checkbox"
            role="switch"
            aria-label="教師端連線"
            checked={isRunning}
            onChange={() => (isRunning ? controller.stopHub() : runStart(controller.startHub))}
          />
        </label>
      </header>

      <main className="layout">
        <div className="column">
          <JoinPanel />
          <RosterPanel />
        </div>
        <div className="column">
          <ScreensPanel />
          <div className="panel-grid">
            <InboxPanel />
            <FilesPanel />
            <LinksPanel />
          </div>
        </div>
      </main>

      {errorMessage && (
        <div className="toast" role="alert">
          {errorMessage}
          <IconButton icon={XMarkIcon} label="關閉" onClick={dismissError} />
        </div>
      )}
    </div>
  );
}
