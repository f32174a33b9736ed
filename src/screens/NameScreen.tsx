import { MAX_NAME_LENGTH } from '@protocol/limits';
import { getNameError } from '@protocol/studentName';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClassTitle } from '@/components/classroom/ClassTitle';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconBox } from '@/components/common/IconBox';
import { LengthCounter } from '@/components/common/LengthCounter';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { FormPage } from '@/components/join/FormPage';
import { useServices } from '@/context/appContext';
import { toStoredCodeError } from '@/hooks/useClassLookup';
import { useIsHeightLimited } from '@/hooks/useIsHeightLimited';
import type { ScreenProps } from '@/navigation/routes';
import type { JoinError } from '@/services/session/joinService';
import { SPACING } from '@/theme';

export function NameScreen({ route }: ScreenProps<'Name'>): ReactNode {
  const { t } = useTranslation();
  const { join } = useServices();
  const isHeightLimited = useIsHeightLimited();
  const [name, setName] = useState('');
  const [isJoining, setIsJoining] = useState(false);
  const [fieldError, setFieldError] = useState<string | null>(null);
  const [joinError, setJoinError] = useState<JoinError | null>(null);

  function handleChangeText(text: string): void {
    setName(text);
    setFieldError(null);
  }

  // Validated on submit only: an unfinished Zhuyin syllable is longer than the character it becomes.
  async function handleSubmit(): Promise<void> {
    const nameError = getNameError(name);
    setFieldError(nameError && t(`name.errors.${nameError}`));
    if (nameError) return;
    setJoinError(null);
    setIsJoining(true);
    const error = await join.joinClass(route.params, name);
    setIsJoining(false);
    if (error === 'name_taken' || error === 'invalid_name') setFieldError(t(`join.errors.${error}`));
    else setJoinError(error);
  }

  const idleLabel = t(joinError ? 'common.retry' : 'name.submit');

  return (
    <FormPage title={t('join.title')}>
      <View style={styles.classSummary}>
        {!isHeightLimited && <IconBox shape="circle" icon="school" />}
        <View style={styles.titles}>
          <AppText centered size="small" color="secondaryText">
            {t('name.joining')}
          </AppText>
          <ClassTitle name={route.params.className} centered numberOfLines={isHeightLimited ? 2 : 4} />
        </View>
      </View>
      <TextField
        icon="person-outline"
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        error={fieldError}
        trailing={<LengthCounter text={name} limit={MAX_NAME_LENGTH} />}
        autoFocus
        enterKeyHint="go"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      {joinError && <Notice tone="danger" title={t(`join.errors.${toStoredCodeError(joinError)}`)} />}
      <Button
        label={isJoining ? t('name.submitting') : idleLabel}
        isBusy={isJoining}
        onPress={handleSubmit}
      />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  classSummary: { alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.sm },
  titles: { alignSelf: 'stretch', gap: SPACING.xs },
});
