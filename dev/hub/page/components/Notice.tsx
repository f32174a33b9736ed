import type { ReactElement, ReactNode } from 'react';
import type { IconComponent } from './icon';

interface NoticeProps {
  icon: IconComponent;
  title: string;
  description: string;
  children?: ReactNode;
}

/** An empty, loading or error state. */
export function Notice({ icon: Icon, title, description, children }: NoticeProps): ReactElement {
  return (
    <div className="notice">
      <Icon className="notice-icon" />
      <strong>{title}</strong>
      <p className="secondary">{description}</p>
      {children}
    </div>
  );
}
