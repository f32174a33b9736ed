import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/appContext';
import { useItemOperation } from '@/hooks/useItemOperation';
import type { Note } from '@/services/models';
import { MAX_TITLE_LENGTH } from '@/services/notes/noteDraft';
import { getNoteTitle } from '@/services/notes/noteService';
import { ItemMenu } from './ItemMenu';

interface NoteMenuProps {
  note: Note;
  icon: ReactNode;
  detail: string;
  onEdit(): void;
}

export function NoteMenu({ note, icon, detail, onEdit }: NoteMenuProps): ReactNode {
  const { t } = useTranslation();
  const { notes } = useServices();
  const runOperation = useItemOperation();
  return (
    <ItemMenu
      icon={icon}
      name={getNoteTitle(note)}
      detail={detail}
      actions={[
        { icon: 'create-outline', label: t('notes.edit'), onPress: onEdit },
        {
          icon: 'share-outline',
          label: t('notes.export'),
          onPress: () => runOperation('share', () => notes.exportNote(note)),
        },
      ]}
      editableName={note.title}
      maxNameLength={MAX_TITLE_LENGTH}
      onRename={(title) => void notes.saveNote({ ...note, title })}
      onDelete={() => runOperation('delete', () => notes.deleteNote(note.id))}
    />
  );
}
