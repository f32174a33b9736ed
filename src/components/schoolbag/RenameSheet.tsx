import { countCodePoints, hasVisibleCharacter } from '@protocol/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline } from '../common/Headline';
import { LengthCounter } from '../common/LengthCounter';
import { Sheet } from '../common/Sheet';
import { SheetButtons } from '../common/SheetButtons';
import { TextField } from '../common/TextField';

interface RenameSheetProps {
  initialName: string;
  maxNameLength: number;
  onRename(name: string): void;
  onCancel(): void;
}

export function RenameSheet({ initialName, maxNameLength, onRename, onCancel }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  function handleChangeText(text: string): void {
    setName(text.trim());
    setError(null);
  }

  function handleSubmit(): void {
    if (!hasVisibleCharacter(name)) {
      setError(t('schoolbag.nameEmpty'));
    } else if (countCodePoints(name) > maxNameLength) {
      setError(t('schoolbag.nameTooLong', { max: maxNameLength }));
    } else {
      onRename(name);
    }
  }

  return (
    <Sheet label={t('schoolbag.rename')} requiresAnswer={name !== initialName} onRequestClose={onCancel}>
      <Headline title={t('schoolbag.rename')} />
      <TextField
        icon="pencil-outline"
        label={t('schoolbag.newName')}
        defaultValue={name}
        error={error}
        trailing={<LengthCounter text={name} limit={maxNameLength} />}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <SheetButtons confirmLabel={t('common.save')} onConfirm={handleSubmit} onCancel={onCancel} />
    </Sheet>
  );
}
