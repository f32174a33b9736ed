import { hubHostSchema, joinCodeSchema } from '@protocol/fields';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '@/components/common/Button';
import { Headline } from '@/components/common/Headline';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { FormPage } from '@/components/join/FormPage';
import { SchoolbagButton } from '@/components/join/SchoolbagButton';
import { useClassLookup } from '@/hooks/useClassLookup';
import type { JoinError } from '@/services/session/joinService';

export function ManualEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const { isLookingUp, lookUpClass } = useClassLookup();
  const codeInput = useRef<TextInput>(null);
  const [hostText, setHostText] = useState('');
  const [codeText, setCodeText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [lookupError, setLookupError] = useState<JoinError | null>(null);
  const hubHost = hubHostSchema.safeParse(hostText).data;
  const joinCode = joinCodeSchema.safeParse(codeText).data;

  function handleSubmit(): void {
    setIsSubmitted(true);
    setLookupError(null);
    if (hubHost && joinCode) lookUpClass({ hubHost, joinCode }, setLookupError);
  }

  return (
    <FormPage title={t('join.manualEntry')} headerAction={<SchoolbagButton />}>
      <Headline icon="keypad" title={t('manualEntry.heading')} body={t('manualEntry.body')} />
      <TextField
        icon="desktop-outline"
        label={t('manualEntry.host')}
        placeholder={t('manualEntry.hostPlaceholder')}
        error={
          isSubmitted && !hubHost
            ? t(hostText.trim() ? 'manualEntry.hostInvalid' : 'manualEntry.hostEmpty')
            : null
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={setHostText}
        onSubmitEditing={() => codeInput.current?.focus()}
      />
      <TextField
        ref={codeInput}
        icon="key-outline"
        label={t('manualEntry.code')}
        placeholder={t('manualEntry.codePlaceholder')}
        error={isSubmitted && !joinCode ? t('manualEntry.codeInvalid') : null}
        inputMode="numeric"
        enterKeyHint="go"
        onChangeText={setCodeText}
        onSubmitEditing={handleSubmit}
      />
      {lookupError && <Notice tone="danger" title={t(`join.errors.${lookupError}`)} />}
      <Button
        label={t(isLookingUp ? 'join.lookingUp' : 'manualEntry.submit')}
        isBusy={isLookingUp}
        onPress={handleSubmit}
      />
    </FormPage>
  );
}
