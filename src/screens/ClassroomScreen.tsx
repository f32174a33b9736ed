import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassHeader } from '@/components/classroom/ClassHeader';
import { FeatureTiles } from '@/components/classroom/FeatureTiles';
import { LessonItems } from '@/components/classroom/LessonItems';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ScrollingPageColumn } from '@/components/common/PageColumn';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { SectionHeader } from '@/components/common/Section';
import { useClassSession, useConnectionState } from '@/hooks/useClassSession';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';

export function ClassroomScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useClassSession();
  const connectionState = useConnectionState();
  const { isTablet } = useWindowLayout();
  if (!session) return null;

  const writeNoteButton = (
    <Button
      variant="outlined"
      icon="create-outline"
      label={t('notes.write')}
      onPress={() => navigation.navigate('NoteEditor', { noteId: null })}
    />
  );

  return (
    <ScreenFrame>
      <ScrollingPageColumn>
        <ClassHeader session={session} />
        {(connectionState === 'reconnecting' || connectionState === 'offline') && (
          <Notice
            icon="cloud-offline"
            title={t('classroom.notConnected')}
            body={t('classroom.offlineBody')}
          />
        )}
        <FeatureTiles classId={session.classId} />
        {!isTablet && writeNoteButton}
        <View style={isTablet && { marginVertical: SPACING.sm }}>
          <SectionHeader title={t('classroom.thisLesson')}>
            {isTablet ? (
              writeNoteButton
            ) : (
              <View style={{ marginRight: -SPACING.lg }}>
                <Button
                  shape="pill"
                  variant="link"
                  label={t('classroom.showAll')}
                  onPress={() => navigation.navigate('Schoolbag')}
                />
              </View>
            )}
          </SectionHeader>
        </View>
        <LessonItems classId={session.classId} />
      </ScrollingPageColumn>
    </ScreenFrame>
  );
}
