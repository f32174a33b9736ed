import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { StatusView } from '@/components/common/StatusView';
import { AddNoteButton } from '@/components/schoolbag/AddNoteButton';
import { NoteRow } from '@/components/schoolbag/NoteRow';
import { SchoolbagPage } from '@/components/schoolbag/SchoolbagPage';
import { useServices } from '@/context/appContext';
import { useNoteList } from '@/hooks/useSchoolbag';
import { searchNotes } from '@/services/notes/noteService';

export function NotesScreen(): ReactNode {
  const { t } = useTranslation();
  const { loadNotes } = useServices().notes;
  const { entries, loadStatus, unreadableCount, unsavedNoteIds } = useNoteList();
  return (
    <SchoolbagPage
      summary={t('notes.total', { total: entries.length })}
      searchLabel={t('notes.search')}
      loadStatus={loadStatus}
      unreadableCount={unreadableCount}
      notice={
        unsavedNoteIds.length > 0 && (
          <Notice tone="danger" title={t('notes.saveFailed')} body={t('notes.saveFailedBody')} />
        )
      }
      emptyView={<StatusView icon="create-outline" title={t('notes.empty')} body={t('notes.emptyBody')} />}
      floatingButton={<AddNoteButton />}
      searchItems={(query) => searchNotes(entries, query)}
      getKey={({ note }) => note.id}
      renderItem={(entry) => <NoteRow entry={entry} />}
      onReload={loadNotes}
    />
  );
}
