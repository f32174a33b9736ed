import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveCaptureId } from '@/hooks/useCapture';
import { useCloudLinks } from '@/hooks/useCloudLinks';
import { useFileList, useNoteList } from '@/hooks/useSchoolbag';
import { useThread } from '@/hooks/useThread';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';
import { joinDetails } from '@/utils/formatting';
import { FeatureTile } from './FeatureTile';

export function FeatureTiles({ classId }: { classId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet, hasLargeText } = useWindowLayout();
  const { entries } = useNoteList();
  const { files } = useFileList();
  const { messages, unreadCount } = useThread();
  const links = useCloudLinks();
  const isCapturing = useActiveCaptureId() !== null;
  const newFileCount = files.filter(
    (file) => file.classId === classId && file.status === 'done' && !file.isOpened,
  ).length;
  const layout = isTablet && !hasLargeText ? 'column' : 'row';

  function getMessageSummary(): string {
    const lastMessage = messages.at(-1);
    if (!lastMessage) return t('classroom.noMessages');
    if (isCapturing) return t('messages.covered');
    return t(`classroom.lastMessage.${lastMessage.sender}`, { text: lastMessage.text });
  }

  function getLinkSummary(): string {
    if (!links) return t('classroom.linksNotLoaded');
    return links.length > 0 ? t('classroom.linkCount', { total: links.length }) : t('links.empty');
  }

  return (
    <View style={{ flexDirection: layout === 'column' ? 'row' : 'column', gap: SPACING.md }}>
      <FeatureTile
        layout={layout}
        icon="bag-handle"
        tone="primary"
        title={t('schoolbag.title')}
        summary={joinDetails(
          t('notes.total', { total: entries.length }),
          t('files.total', { total: files.length }),
        )}
        badge={newFileCount > 0 ? t('classroom.newFiles', { total: newFileCount }) : null}
        onPress={() => navigation.navigate('Schoolbag', { screen: newFileCount > 0 ? 'Files' : 'Notes' })}
      />
      <FeatureTile
        layout={layout}
        icon="chatbubbles"
        tone="success"
        title={t('messages.title')}
        summary={getMessageSummary()}
        badge={unreadCount > 0 ? t('classroom.unreadMessages', { total: unreadCount }) : null}
        onPress={() => navigation.navigate('Messages')}
      />
      <FeatureTile
        layout={layout}
        icon="cloud"
        tone="info"
        title={t('links.title')}
        summary={getLinkSummary()}
        onPress={() => navigation.navigate('CloudLinks')}
      />
    </View>
  );
}
