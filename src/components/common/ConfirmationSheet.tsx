import type { ReactNode } from 'react';
import { Headline } from './Headline';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import { SheetButtons, type SheetButtonsProps } from './SheetButtons';

interface ConfirmationSheetProps extends SheetButtonsProps {
  icon: IconName;
  title: string;
  body: string;
}

/** Requests confirmation of a destructive action. */
export function ConfirmationSheet({ icon, title, body, ...buttonProps }: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet label={title} onRequestClose={buttonProps.onCancel}>
      <Headline icon={icon} tone="danger" title={title} body={body} />
      <SheetButtons confirmVariant="danger" {...buttonProps} />
    </Sheet>
  );
}
