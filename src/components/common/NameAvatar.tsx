import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette, type ColorName } from '@/theme';
import { getNameInitial } from '@/utils/formatting';
import { AppText } from './AppText';

interface NameAvatarProps {
  name: string;
  color: ColorName;
  fill: ColorName;
}

export function NameAvatar({ name, color, fill }: NameAvatarProps): ReactNode {
  const palette = usePalette();

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: palette[fill] }]}>
      <AppText bold size="small" color={color} allowFontScaling={false}>
        {getNameInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
