import type { ComponentProps, ReactElement } from 'react';
import type { IconComponent } from './icon';

interface IconButtonProps extends ComponentProps<'button'> {
  icon: IconComponent;
  label: string;
}

export function IconButton({ icon: Icon, label, ...buttonProps }: IconButtonProps): ReactElement {
  return (
    <button type="button" className="icon-button" aria-label={label} title={label} {...buttonProps}>
      <Icon />
    </button>
  );
}
