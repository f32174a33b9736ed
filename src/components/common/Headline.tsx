import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsHeightLimited } from '@/hooks/useIsHeightLimited';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING, type Tone } from '@/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';

export interface HeadlineProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  titleSize?: 'heading' | 'title';
  body?: string;
}

/** A round icon above a centered title and explanation. */
export function Headline({ icon, tone, title, titleSize = 'heading', body }: HeadlineProps): ReactNode {
  const isHeightLimited = useIsHeightLimited();
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={styles.headline}>
      {icon && !isHeightLimited && <IconBox shape="circle" icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText role="heading" bold centered size={hasLargeText ? 'heading' : titleSize} numberOfLines={4}>
          {title}
        </AppText>
        {body && (
          <AppText centered size="small" color="secondaryText">
            {body}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.lg },
  text: { alignSelf: 'stretch', gap: SPACING.sm },
});
