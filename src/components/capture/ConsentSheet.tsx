import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/context/appContext';
import { useCaptureState } from '@/hooks/useCapture';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Headline } from '../common/Headline';
import { Icon, type IconName } from '../common/Icon';
import { Sheet } from '../common/Sheet';

export function ConsentSheet(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { captureScope, acceptRequest, withdrawConsent } = useServices().capture;
  const state = useCaptureState();
  if (state.status !== 'requested' && state.status !== 'starting') return null;

  const { mode } = state.command.payload;
  const isStarting = state.status === 'starting';
  const title = t(`capture.title.${mode}`);

  return (
    <Sheet level="consent" label={title} requiresAnswer onRequestClose={withdrawConsent}>
      <Headline icon={mode === 'presenting' ? 'easel' : 'grid'} title={title} titleSize="title" />
      <View style={styles.facts}>
        <ConsentFact icon="people-outline" text={t(`capture.audience.${mode}`)} />
        <ConsentFact icon="tablet-landscape-outline" text={t(`capture.scope.${captureScope}`)} />
        <ConsentFact icon="radio-button-on" text={t('capture.bannerFact')} />
        <ConsentFact icon="stop-circle-outline" text={t('capture.stopFact')} />
      </View>
      <View style={styles.buttons}>
        <Button
          label={t(isStarting ? 'capture.waitingForSystem' : 'capture.accept')}
          isBusy={isStarting}
          onPress={acceptRequest}
        />
        <Button variant="plain" label={t('capture.decline')} onPress={withdrawConsent} />
      </View>
    </Sheet>
  );
}

function ConsentFact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={20} color="primary" />
      <AppText size="small" style={styles.factText}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  facts: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.mutedSurface,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  factText: { flex: 1 },
  buttons: { gap: SPACING.xs, marginBottom: -SPACING.sm },
}));
