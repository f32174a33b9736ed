import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from '../common/IconButton';
import { InputBox } from '../common/InputBox';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);

  function clearQuery(): void {
    input.current?.clear();
    onChangeQuery('');
  }

  return (
    <InputBox
      ref={input}
      icon="search-outline"
      label={label}
      placeholder={label}
      defaultValue={query}
      enterKeyHint="search"
      autoCapitalize="none"
      onChangeText={onChangeQuery}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="secondaryText"
            label={t('schoolbag.clearSearch')}
            onPress={clearQuery}
          />
        )
      }
    />
  );
}
