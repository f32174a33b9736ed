import type { ReactNode } from 'react';
import { useIsHeightLimited } from '@/hooks/useIsHeightLimited';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';
import { ScrollingPageColumn } from '../common/PageColumn';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';

interface FormPageProps {
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

export function FormPage({ title, headerAction, children }: FormPageProps): ReactNode {
  const { gutter } = useWindowLayout();
  const paddingTop = useIsHeightLimited() ? 0 : gutter;
  return (
    <ScreenFrame>
      <ScreenHeader title={title}>{headerAction}</ScreenHeader>
      <ScrollingPageColumn width="form" style={{ gap: SPACING.lg, paddingTop }}>
        {children}
      </ScrollingPageColumn>
    </ScreenFrame>
  );
}
