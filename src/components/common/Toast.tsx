import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAutoDismiss } from '@/hooks/useAutoDismiss';
import { useIsHeightLimited } from '@/hooks/useIsHeightLimited';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { createThemedStyles, SPACING } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { CloseButton } from './CloseButton';
import { SlideIn } from './SlideIn';

interface ToastProps {
  /** Announced to screen readers. It replaces `children` where large text would fill a short window. */
  summary: string;
  autoDismiss?: boolean;
  onDismiss(): void;
  children: ReactNode;
}

export function Toast({ summary, autoDismiss, onDismiss, children }: ToastProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useWindowLayout();
  const isHeightLimited = useIsHeightLimited();

  useAnnouncement(summary);
  useAutoDismiss(autoDismiss, onDismiss);

  return (
    <SlideIn fromOffset={16}>
      <Card role="status" style={styles.toast}>
        {hasLargeText && isHeightLimited ? (
          <AppText size="small" numberOfLines={2} style={[styles.content, styles.summary]}>
            {summary}
          </AppText>
        ) : (
          <View style={styles.content}>{children}</View>
        )}
        <CloseButton onPress={onDismiss} />
      </Card>
    </SlideIn>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    backgroundColor: palette.raisedSurface,
    boxShadow: `0 8px 24px ${palette.shadow}`,
  },
  content: { flex: 1 },
  summary: { paddingVertical: SPACING.xs, paddingLeft: SPACING.md },
}));
