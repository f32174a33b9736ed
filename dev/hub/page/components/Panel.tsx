import type { ReactElement, ReactNode } from 'react';
import { useHubState } from '../hooks';

interface PanelProps {
  title: string;
  badge?: string;
  action?: ReactNode;
  /** By default a stopped hub disables the panel's controls. */
  isAlwaysEnabled?: boolean;
  children: ReactNode;
}

export function Panel({ title, badge, action, isAlwaysEnabled = false, children }: PanelProps): ReactElement {
  const { isRunning } = useHubState();

  return (
    <section className="panel" aria-label={title}>
      <fieldset disabled={!isRunning && !isAlwaysEnabled}>
        <div className="panel-header">
          <h2>{title}</h2>
          {badge && <span className="pill accent">{badge}</span>}
          <span className="grow" />
          {action}
        </div>
        {children}
      </fieldset>
    </section>
  );
}
