import { countCodePoints } from '@protocol/text';
import type { ComponentProps, ReactNode } from 'react';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { AppText } from '../common/AppText';

/** The longest name that fits one line of a phone at display size. */
const MAX_DISPLAY_LENGTH = 11;

interface ClassTitleProps extends ComponentProps<typeof AppText> {
  name: string;
}

export function ClassTitle({ name, ...textProps }: ClassTitleProps): ReactNode {
  const { hasLargeText } = useWindowLayout();
  const size = hasLargeText || countCodePoints(name) > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  return (
    <AppText role="heading" bold size={size} {...textProps}>
      {name}
    </AppText>
  );
}
