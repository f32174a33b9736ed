import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/appContext';
import { useItemOperation } from '@/hooks/useItemOperation';
import { MAX_TITLE_LENGTH } from '@/services/notes/noteDraft';
import { getNoteTitle, type NoteEntry } from '@/services/notes/noteService';
import { formatTimestamp, joinDetails } from '@/utils/formatting';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow, RowDetail } from '../common/ListRow';
import { ItemMenu } from './ItemMenu';
import { MenuButton } from './MenuButton';
import { OperationFailureSheet } from './OperationFailureSheet';

export const NoteRow = memo(function NoteRow({ entry: { note, previewText } }: { entry: NoteEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notes } = useServices();
  const operation = useItemOperation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const icon = <IconBox icon="create" tone="warning" />;
  const title = getNoteTitle(note);
  const detail = joinDetails(formatTimestamp(note.updatedAt), note.className);

  function openEditor(): void {
    navigation.navigate('NoteEditor', { noteId: note.id });
  }

  function openMenu(): void {
    setIsMenuOpen(true);
  }

  return (
    <Card fillsCell>
      <ListRow
        leading={icon}
        title={title}
        actions={<MenuButton name={title} onPress={openMenu} />}
        onPress={openEditor}
        onLongPress={openMenu}
      >
        {previewText !== '' && <RowDetail truncated>{previewText}</RowDetail>}
        <AppText size="caption" color="secondaryText" numberOfLines={1}>
          {detail}
        </AppText>
      </ListRow>
      {isMenuOpen && (
        <ItemMenu
          icon={icon}
          name={title}
          detail={detail}
          actions={[
            { icon: 'create-outline', label: t('notes.edit'), onPress: openEditor },
            {
              icon: 'share-outline',
              label: t('notes.export'),
              onPress: () => operation.runOperation('share', () => notes.exportNote(note)),
            },
          ]}
          editableName={note.title}
          maxNameLength={MAX_TITLE_LENGTH}
          onRename={(newTitle) => void notes.saveNote({ ...note, title: newTitle })}
          onDelete={() => operation.runOperation('delete', () => notes.deleteNote(note.id))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <OperationFailureSheet operation={operation} />
    </Card>
  );
});
