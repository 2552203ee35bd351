import { formatPhone } from '@home-care-crm/core/contacts/phone';
import { contactSchema, type ContactInput } from '@home-care-crm/core/contacts/schemas';
import type { ContactDetail } from '@home-care-crm/core/contacts/types';
import { useState } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { toApiError } from '../../services/api/ApiError';
import { useAccount } from '../useAccount';
import { useCheckedForm, type CheckedForm } from '../useCheckedForm';
import { useSaveContact } from './useContacts';

/** What to do with the contact who holds a number, once this one is saved without it. */
export interface NextStep {
  step: 'merge' | 'link';
  holderId: string;
}

interface Clash {
  holderId: string;
  holderName: string;
  field: Path<ContactInput>;
  typed: unknown;
}

interface ContactForm {
  form: CheckedForm<ContactInput>;
  /** Set while a field has a number that someone else holds. */
  clash?: Clash;
  saveWithoutNumber: (step: NextStep['step']) => void;
  saved?: ContactDetail;
  next?: NextStep;
}

function valuesOf(contact: Partial<ContactDetail>, country: string): ContactInput {
  const written = (number: string): string => formatPhone(number, country);
  return {
    name: contact.named ? contact.name : '',
    phone: written(contact.phone ?? ''),
    otherPhones: contact.otherPhones?.map(written) ?? [],
    email: contact.email ?? '',
    type: contact.type ?? 'other',
    tags: contact.tags ?? [],
    language: contact.language ?? 'en',
    smsOptOut: contact.smsOptOut ?? false,
  };
}

/** Only what was changed is sent, so a colleague's edit to another field stays. */
function changedIn(values: ContactInput, first: ContactInput): ContactInput {
  const entries = Object.entries(values).filter(
    ([field, value]) =>
      JSON.stringify(value ?? '') !== JSON.stringify(first[field as keyof ContactInput]),
  );
  return Object.fromEntries(entries);
}

export function useContactForm(start: Partial<ContactDetail>): ContactForm {
  const { country } = useAccount().business;
  const [defaults] = useState(valuesOf(start, country));
  const [clash, setClash] = useState<Clash>();
  const [next, setNext] = useState<NextStep>();
  const save = useSaveContact(start.id);

  const form: CheckedForm<ContactInput> = useCheckedForm({
    schema: contactSchema,
    defaults,
    async onSubmit(values) {
      try {
        await save.mutateAsync(start.id ? changedIn(values, defaults) : values);
      } catch (cause) {
        const { code, message, fields, details } = toApiError(cause);
        const [path] = Object.keys(fields);
        if (!path) throw cause;
        const field = path.replace(/\[(\d+)]/, '.$1') as Path<ContactInput>;
        form.setError(field, { message: fields[path] ?? message }, { shouldFocus: true });
        const { contactId: holderId = '', name: holderName = '' } = details;
        if (code !== 'number_taken') return;
        setClash({ holderId, holderName, field, typed: form.getValues(field) });
      }
    },
  });
  const inField = useWatch({ control: form.control, name: clash?.field ?? 'phone' });

  function saveWithoutNumber(step: NextStep['step']): void {
    if (!clash) return;
    setNext({ step, holderId: clash.holderId });
    form.setValue(clash.field, clash.field === 'phone' ? defaults.phone : '');
    form.submit();
  }

  const current = clash?.typed === inField ? clash : undefined;
  return { form, clash: current, saveWithoutNumber, saved: save.data, next };
}
