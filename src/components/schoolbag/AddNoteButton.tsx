import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function AddNoteButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { gutter } = useWindowLayout();
  return (
    <Touchable
      aria-label={t('notes.add')}
      onPress={() => navigation.navigate('NoteEditor', { noteId: null })}
      style={[styles.button, { right: gutter }]}
    >
      <Icon name="add" size={30} color="onTone" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    position: 'absolute',
    bottom: SPACING.xl,
    width: 56,
    height: 56,
    borderRadius: RADIUS.round,
    backgroundColor: palette.primary,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
}));
