import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS, SPACING, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { CloseButton } from './CloseButton';

interface NoticeProps {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: IconName;
  /** Puts a short `body` at the end of the title's line. */
  inline?: boolean;
  onDismiss?(): void;
}

export function Notice({
  title,
  body,
  tone = 'warning',
  icon = 'alert-circle',
  inline,
  onDismiss,
}: NoticeProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <View style={[styles.text, inline && styles.inlineText]}>
        <AppText bold size="small" color={tone}>
          {title}
        </AppText>
        {body && (
          <AppText size="small" color={tone}>
            {body}
          </AppText>
        )}
      </View>
      {onDismiss && <CloseButton color={tone} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, borderRadius: RADIUS.card },
  text: { flex: 1, padding: SPACING.md },
  inlineText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingRight: SPACING.lg,
  },
});
