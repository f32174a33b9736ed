import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineToasts } from '@/components/classroom/Toasts';
import { EDGES_ABOVE_BOTTOM_BAR, ScreenFrame } from '@/components/common/ScreenFrame';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { useServices } from '@/context/appContext';
import type { ScreenProps } from '@/navigation/routes';
import { createNoteDraft } from '@/services/notes/noteDraft';

export function NoteEditorScreen({ route, navigation }: ScreenProps<'NoteEditor'>): ReactNode {
  const { t } = useTranslation();
  const { notes } = useServices();
  const [draft] = useState(() => createNoteDraft(notes, route.params.noteId));
  return (
    <ScreenFrame edges={EDGES_ABOVE_BOTTOM_BAR}>
      <NoteEditor
        draft={draft}
        closeIcon="chevron-back"
        closeLabel={t('common.back')}
        footer={<InlineToasts />}
        onClose={navigation.goBack}
      />
    </ScreenFrame>
  );
}
