import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconBoxProps {
  icon?: IconName;
  tone?: Tone;
  /** `tile` leads a row. `circle` heads a sheet or an empty screen. */
  shape?: 'tile' | 'circle';
  children?: ReactNode;
}

export function IconBox({ icon, tone = 'primary', shape = 'tile', children }: IconBoxProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.box, styles[shape], { backgroundColor: palette[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} color={tone} size={shape === 'tile' ? 24 : 40} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: 48, height: 48, borderRadius: RADIUS.control },
  circle: { width: 88, height: 88, borderRadius: RADIUS.round },
});
