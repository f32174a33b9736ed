import { ExclamationTriangleIcon, SignalIcon } from '@heroicons/react/24/outline';
import { createRoot } from 'react-dom/client';
import { Notice } from './components/Notice';
import { connectHub } from './connectHub';
import { HubContext } from './hooks';
import { HubPage } from './HubPage';

const root = createRoot(document.getElementById('root')!);

root.render(
  <main className="startup" aria-busy>
    <Notice icon={SignalIcon} title="正在連線…" description="正在登入測試用的老師帳號。" />
  </main>,
);

connectHub(new URL(location.href)).then(
  (hub) =>
    root.render(
      <HubContext value={hub}>
        <HubPage />
      </HubContext>,
    ),
  (error: unknown) =>
    root.render(
      <main className="startup">
        <Notice
          icon={ExclamationTriangleIcon}
          title="連不上課堂"
          description="請確認 npm run dev 還在執行，再試一次。"
        >
          <code>{String(error)}</code>
          <button className="button primary" onClick={() => location.reload()}>
            重新整理
          </button>
        </Notice>
      </main>,
    ),
);
