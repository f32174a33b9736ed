import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsHeightLimited } from '@/hooks/useIsHeightLimited';
import { useItemOperation } from '@/hooks/useItemOperation';
import { useNoteDraft } from '@/hooks/useNoteDraft';
import type { NoteDraft } from '@/services/notes/noteDraft';
import { getNoteTitle } from '@/services/notes/noteService';
import { createThemedStyles, FONT_FAMILIES, SPACING, TEXT_SIZES } from '@/theme';
import { formatDayAndTime, joinDetails } from '@/utils/formatting';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { PageColumn } from '../common/PageColumn';
import { UncontrolledInput } from '../common/UncontrolledInput';
import { DeleteSheet } from '../schoolbag/DeleteSheet';
import { RichTextBody } from './RichTextBody';
import { SaveStatus } from './SaveStatus';

interface NoteEditorProps {
  draft: NoteDraft;
  closeIcon: IconName;
  closeLabel: string;
  footer?: ReactNode;
  onClose(): void;
}

export function NoteEditor({ draft, closeIcon, closeLabel, footer, onClose }: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { note, status, hasSaveFailed, isTitleTooLong, isBodyTooLarge } = useNoteDraft(draft);
  const runOperation = useItemOperation();
  const isHeightLimited = useIsHeightLimited();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function handleDelete(): void {
    setIsConfirmingDelete(false);
    runOperation('delete', () => draft.deleteNote().then(onClose));
  }

  return (
    <View style={styles.editor}>
      <PageColumn width="reading" style={styles.header}>
        <View style={styles.topBar}>
          <IconButton icon={closeIcon} label={closeLabel} onPress={onClose} />
          {status !== 'new' && (
            <>
              <SaveStatus status={hasSaveFailed ? 'failed' : status} />
              <IconButton
                icon="trash-outline"
                label={t('notes.delete')}
                onPress={() => setIsConfirmingDelete(true)}
              />
            </>
          )}
        </View>
        {hasSaveFailed && (
          <Notice tone="danger" title={t('notes.saveFailed')} body={t('notes.saveFailedBody')} />
        )}
        {isBodyTooLarge && <Notice title={t('notes.bodyTooLarge')} body={t('notes.bodyTooLargeBody')} />}
        <UncontrolledInput
          label={t('notes.titleLabel')}
          placeholder={t('notes.titlePlaceholder')}
          defaultValue={note.title}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          // Pasted text can contain line breaks.
          onChangeText={(title) => draft.setTitle(title.replaceAll('\n', ' '))}
          style={styles.title}
        />
        {isTitleTooLong && <FieldError message={t('notes.titleTooLong')} />}
        {!isHeightLimited && (
          <AppText size="caption" color="secondaryText" numberOfLines={1} style={styles.details}>
            {joinDetails(formatDayAndTime(note.updatedAt), note.className)}
          </AppText>
        )}
      </PageColumn>
      <RichTextBody bodyHtml={note.bodyHtml} footer={footer} onChange={draft.setBodyHtml} />
      {isConfirmingDelete && (
        <DeleteSheet
          name={getNoteTitle(note)}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  editor: { flex: 1, backgroundColor: palette.background },
  header: { gap: SPACING.xs, paddingTop: SPACING.sm },
  topBar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
  title: {
    maxHeight: 84,
    paddingTop: 0,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_SIZES.display.fontSize,
  },
  details: { marginBottom: SPACING.sm },
}));
