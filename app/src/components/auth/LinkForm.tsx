import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

interface LinkFormProps {
  label: string;
  initial?: string;
  /** Answers with what is wrong, or null once the link has been taken. */
  onSubmit: (typed: string) => Promise<string | null>;
}

export function LinkForm({ label, initial = '', onSubmit }: LinkFormProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);

  async function submit(): Promise<void> {
    setBusy(true);
    setError(await onSubmit(typed));
    setBusy(false);
  }

  return (
    <>
      <TextField
        kind="url"
        icon="link-variant"
        label={label}
        value={typed}
        error={error ?? undefined}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button label={t('auth.continue')} busy={busy} onPress={submit} />
    </>
  );
}
