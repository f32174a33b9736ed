import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatMessage } from '@/services/models';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { formatTimeOfDay, joinDetails } from '@/utils/formatting';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const STATUS_ICONS = { sending: 'time-outline', sent: 'checkmark', failed: 'alert-circle' } as const;

interface MessageBubbleProps {
  message: ChatMessage;
  isCovered: boolean;
  onReveal(messageId: string): void;
  onRetry(messageId: string): void;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  isCovered,
  onReveal,
  onRetry,
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = message.sender === 'student';
  const textColor = isOwn ? 'onTone' : 'text';
  const containerStyle = [styles.message, isOwn ? styles.ownMessage : styles.teacherMessage];

  const content = (
    <>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.teacherBubble]}>
        {isCovered && <Icon name="eye-off-outline" size={18} color={textColor} />}
        <AppText color={textColor} style={styles.text}>
          {isCovered ? t('messages.reveal') : message.text}
        </AppText>
      </View>
      <MessageStatus message={message} />
    </>
  );

  if (!isCovered && message.status !== 'failed') {
    return (
      <View accessible style={containerStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => (isCovered ? onReveal(message.id) : onRetry(message.id))}
      style={containerStyle}
    >
      {content}
    </Touchable>
  );
});

function MessageStatus({ message: { sender, status, sentAt } }: { message: ChatMessage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = status === 'failed' ? 'danger' : 'secondaryText';
  const time = formatTimeOfDay(sentAt);
  return (
    <View style={styles.status}>
      <AppText size="caption" color={color} style={styles.text}>
        {sender === 'teacher'
          ? joinDetails(t('messages.teacher'), time)
          : joinDetails(status === 'sent' && time, t(`messages.status.${status}`))}
      </AppText>
      {sender === 'student' && <Icon name={STATUS_ICONS[status]} size={14} color={color} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  message: { maxWidth: '80%', flexDirection: 'column', gap: SPACING.xs, paddingVertical: SPACING.xs },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  teacherMessage: { alignSelf: 'flex-start', alignItems: 'flex-start' },
  bubble: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  ownBubble: { borderBottomRightRadius: RADIUS.badge, backgroundColor: palette.primary },
  teacherBubble: {
    borderBottomLeftRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  text: { flexShrink: 1 },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
