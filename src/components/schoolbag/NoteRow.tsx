import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { getNoteTitle, type NoteEntry } from '@/services/notes/noteService';
import { formatTimestamp, joinDetails } from '@/utils/formatting';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow, RowDetail } from '../common/ListRow';
import { MenuButton } from './MenuButton';
import { useShowMenu } from './MenuHost';
import { NoteMenu } from './NoteMenu';

export const NoteRow = memo(function NoteRow({ entry: { note, previewText } }: { entry: NoteEntry }) {
  const navigation = useNavigation();
  const showMenu = useShowMenu();
  const icon = <IconBox icon="create" tone="warning" />;
  const title = getNoteTitle(note);
  const detail = joinDetails(formatTimestamp(note.updatedAt), note.className);

  function openEditor(): void {
    navigation.navigate('NoteEditor', { noteId: note.id });
  }

  function openMenu(): void {
    showMenu(<NoteMenu note={note} icon={icon} detail={detail} onEdit={openEditor} />);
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
    </Card>
  );
});
