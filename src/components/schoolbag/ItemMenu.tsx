import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, SPACING, type ColorName } from '@/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { CloseButton } from '../common/CloseButton';
import { ListRow, RowDetail } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { DeleteSheet } from './DeleteSheet';
import { RenameSheet } from './RenameSheet';

export interface MenuAction {
  icon: IconName;
  label: string;
  color?: ColorName;
  onPress(): void;
}

interface ItemMenuProps {
  icon: ReactNode;
  name: string;
  detail: string;
  /** The actions above rename and delete. */
  actions: MenuAction[];
  editableName: string;
  maxNameLength: number;
  onRename(name: string): void;
  onDelete(): void;
}

/** The action sheet of a note or file, followed by its rename or delete step. */
export function ItemMenu({
  icon,
  name,
  detail,
  actions,
  editableName,
  maxNameLength,
  onRename,
  onDelete,
}: ItemMenuProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete' | 'closed'>('menu');

  function closeMenu(): void {
    setStep('closed');
  }

  function runMenuAction(action: () => void): void {
    closeMenu();
    action();
  }

  if (step === 'closed') return null;
  if (step === 'rename') {
    return (
      <RenameSheet
        initialName={editableName}
        maxNameLength={maxNameLength}
        onRename={(newName) => runMenuAction(() => onRename(newName))}
        onCancel={closeMenu}
      />
    );
  }
  if (step === 'delete') {
    return <DeleteSheet name={name} onConfirm={() => runMenuAction(onDelete)} onCancel={closeMenu} />;
  }
  return (
    <Sheet label={name} onRequestClose={closeMenu}>
      <View style={styles.menu}>
        <ListRow leading={icon} title={name} actions={<CloseButton onPress={closeMenu} />}>
          <RowDetail truncated>{detail}</RowDetail>
        </ListRow>
        <View style={styles.divider} />
        {actions.map((action) => (
          <MenuRow key={action.label} {...action} onPress={() => runMenuAction(action.onPress)} />
        ))}
        <MenuRow icon="pencil-outline" label={t('schoolbag.rename')} onPress={() => setStep('rename')} />
        <MenuRow
          icon="trash-outline"
          color="danger"
          label={t('common.delete')}
          onPress={() => setStep('delete')}
        />
      </View>
    </Sheet>
  );
}

function MenuRow({ icon, label, color, onPress }: MenuAction): ReactNode {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.menuRow}>
      <Icon name={icon} color={color} />
      <AppText color={color}>{label}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  menu: { margin: -SPACING.md },
  divider: { height: 1, marginHorizontal: 14, marginBottom: SPACING.xs, backgroundColor: palette.border },
  menuRow: { minHeight: 52, justifyContent: 'flex-start', gap: SPACING.lg, paddingHorizontal: SPACING.lg },
}));
