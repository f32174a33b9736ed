import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, MAX_WIDTHS, RADIUS, SPACING } from '@/theme';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** The editor library's names for its actions. */
export type FormatAction =
  'bold' | 'heading1' | 'heading2' | 'unorderedList' | 'orderedList' | 'undo' | 'redo';

const TOOLS: { action: FormatAction; text?: string; icon?: IconName }[] = [
  { action: 'bold', text: 'B' },
  { action: 'heading1', text: 'H1' },
  { action: 'heading2', text: 'H2' },
  { action: 'unorderedList', icon: 'list' },
  { action: 'orderedList', text: '1.' },
  { action: 'undo', icon: 'arrow-undo-outline' },
  { action: 'redo', icon: 'arrow-redo-outline' },
];

interface FormatToolbarProps {
  activeActions: string[];
  onAction(action: FormatAction): void;
}

export function FormatToolbar({ activeActions, onAction }: FormatToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomBar>
      <View role="toolbar" style={styles.toolbar}>
        {TOOLS.map(({ action, text, icon }) => {
          const isToggle = action !== 'undo' && action !== 'redo';
          const isActive = activeActions.includes(action);
          const color = isActive ? 'primary' : 'text';
          return (
            <Touchable
              key={action}
              aria-label={t(`notes.toolbar.${action}`)}
              {...(isToggle && { role: 'switch', 'aria-checked': isActive })}
              onPress={() => onAction(action)}
              style={isActive && styles.activeTool}
            >
              {icon ? (
                <Icon name={icon} color={color} />
              ) : (
                <AppText bold size="heading" color={color} allowFontScaling={false}>
                  {text}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toolbar: {
    width: '100%',
    maxWidth: MAX_WIDTHS.form,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.sm,
  },
  activeTool: { borderRadius: RADIUS.control, backgroundColor: palette.primaryTint },
}));
