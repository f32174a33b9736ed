import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAutoDismiss } from '@/hooks/useAutoDismiss';
import { createThemedStyles, SPACING } from '@/theme';
import { Card } from './Card';
import { CloseButton } from './CloseButton';
import { SlideIn } from './SlideIn';

interface ToastProps {
  announcement: string;
  autoDismiss?: boolean;
  onDismiss(): void;
  children: ReactNode;
}

export function Toast({ announcement, autoDismiss, onDismiss, children }: ToastProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(announcement);

  useAutoDismiss(autoDismiss, onDismiss);

  return (
    <SlideIn fromOffset={16}>
      <Card role="status" style={styles.toast}>
        <View style={styles.content}>{children}</View>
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
}));
