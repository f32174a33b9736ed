import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileList, useNoteList } from '@/hooks/useSchoolbag';
import { CardGrid } from '../common/CardGrid';
import { SectionPlaceholder } from '../common/Section';
import { FileRow } from '../schoolbag/FileRow';
import { MenuHost } from '../schoolbag/MenuHost';
import { NoteRow } from '../schoolbag/NoteRow';

const MAX_ITEM_COUNT = 6;

/** The newest notes and files of one class. */
export function LessonItems({ classId }: { classId: string }): ReactNode {
  const { t } = useTranslation();
  const { entries } = useNoteList();
  const { files } = useFileList();
  const noteItems = entries
    .filter(({ note }) => note.classId === classId)
    .slice(0, MAX_ITEM_COUNT)
    .map((entry) => ({ time: entry.note.updatedAt, row: <NoteRow key={entry.note.id} entry={entry} /> }));
  const fileItems = files
    .filter((file) => file.classId === classId)
    .slice(0, MAX_ITEM_COUNT)
    .map((file) => ({ time: file.receivedAt, row: <FileRow key={file.id} file={file} /> }));
  const items = orderBy([...noteItems, ...fileItems], ['time'], ['desc']).slice(0, MAX_ITEM_COUNT);

  if (items.length === 0) return <SectionPlaceholder text={t('classroom.nothingYet')} />;
  return (
    <MenuHost>
      <CardGrid>{items.map(({ row }) => row)}</CardGrid>
    </MenuHost>
  );
}
