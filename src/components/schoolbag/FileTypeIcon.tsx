import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, usePalette, type Tone } from '@/theme';
import { splitFileName } from '@/utils/fileNames';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconBox } from '../common/IconBox';

const MAX_BADGE_LENGTH = 5;

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const DEFAULT_APPEARANCE: Appearance = { icon: 'document', tone: 'info' };
const APPEARANCES: (Appearance & { extensions: string[] })[] = [
  { extensions: ['PDF'], icon: 'document-text', tone: 'danger' },
  { extensions: ['PPT', 'PPTX', 'ODP', 'KEY'], icon: 'easel', tone: 'warning' },
  { extensions: ['XLS', 'XLSX', 'ODS', 'CSV'], icon: 'grid', tone: 'success' },
  { extensions: ['JPG', 'JPEG', 'PNG', 'GIF', 'WEBP', 'HEIC'], icon: 'image', tone: 'success' },
  { extensions: ['MP4', 'MOV', 'M4V', 'WEBM'], icon: 'videocam', tone: 'primary' },
  { extensions: ['MP3', 'M4A', 'WAV'], icon: 'musical-notes', tone: 'primary' },
  { extensions: ['ZIP', '7Z', 'RAR'], icon: 'archive', tone: 'warning' },
];

export function FileTypeIcon({ fileName }: { fileName: string }): ReactNode {
  const palette = usePalette();
  const extension = splitFileName(fileName).extension.slice(1).toUpperCase();
  const { icon, tone } =
    APPEARANCES.find(({ extensions }) => extensions.includes(extension)) ?? DEFAULT_APPEARANCE;
  return (
    <IconBox icon={icon} tone={tone}>
      {extension !== '' && (
        <View style={[styles.badge, { backgroundColor: palette[tone] }]}>
          <AppText bold size="badge" color="onTone" allowFontScaling={false}>
            {extension.slice(0, MAX_BADGE_LENGTH)}
          </AppText>
        </View>
      )}
    </IconBox>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', bottom: -5, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.badge },
});
