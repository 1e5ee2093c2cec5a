import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { usePostalLocation } from '../../hooks/usePostalLocation';
import { t } from '../../i18n';

interface PostalCodeFormProps {
  isPrimary: boolean;
  onStored?: () => void;
}

export function PostalCodeForm({ isPrimary, onStored }: PostalCodeFormProps): ReactElement {
  const [text, setText] = useState('');
  const { isPending, error, submit, clearError } = usePostalLocation(onStored);

  function handleChangeText(nextText: string) {
    setText(nextText);
    if (error) clearError();
  }

  return (
    <>
      <TextField
        label={t('listings.postal.label')}
        placeholder={t('listings.postal.placeholder')}
        value={text}
        error={error}
        inputMode="numeric"
        autoComplete="postal-code"
        returnKeyType="done"
        onChangeText={handleChangeText}
        onSubmitEditing={() => submit(text)}
      />
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        label={t('listings.postal.submit')}
        isLoading={isPending}
        onPress={() => submit(text)}
      />
    </>
  );
}
