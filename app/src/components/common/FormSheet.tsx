import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { askToDiscard } from './Confirm';
import { FormFailure } from './FormField';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  form: { failure?: string; submitting: boolean; submit: () => void };
  /** Asks before closing, since a sheet is easily closed by accident. */
  unsaved?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Mount it only while it is open, so that it starts afresh. */
export function FormSheet({
  form,
  submitLabel,
  unsaved,
  onClose,
  children,
  ...sheet
}: FormSheetProps): ReactElement {
  const askFirst = (): void => void askToDiscard().then(agreed => agreed && onClose());
  return (
    <Sheet
      {...sheet}
      visible
      padded
      onClose={unsaved ? askFirst : onClose}
      footer={<Button label={submitLabel} busy={form.submitting} onPress={form.submit} />}
    >
      {children}
      <FormFailure form={form} />
    </Sheet>
  );
}
