import { textField } from '@home-care-crm/core/common/fields';
import { formatPhone, readPhone } from '@home-care-crm/core/contacts/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { Persona } from '../../hooks/practice/usePracticePhone';
import { useAccount } from '../../hooks/useAccount';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { FormField } from '../common/FormField';
import { FormSheet } from '../common/FormSheet';

const personaSchema = object({ name: textField().required(), phone: textField(60).required() });

interface PersonaSheetProps {
  persona: Persona;
  onChange: (change: Partial<Persona>) => void;
  onClose: () => void;
}

export function PersonaSheet({ persona, onChange, onClose }: PersonaSheetProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount().business;
  const form = useCheckedForm({
    schema: personaSchema,
    defaults: { name: persona.name, phone: formatPhone(persona.phone, country) },
    onSubmit: ({ name, phone: typed }): void => {
      const phone = readPhone(typed, country);
      if (!phone) return form.setError('phone', { message: t('practice.badNumber') });
      onChange({ name, phone });
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('practice.switch')}
      submitLabel={t('common.done')}
      form={form}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="phone"
        kind="phone"
        icon="phone-outline"
        label={t('practice.number')}
        hint={t('practice.numberHint')}
      />
      <FormField
        form={form}
        name="name"
        kind="name"
        icon="account-outline"
        label={t('practice.name')}
        hint={t('practice.nameHint')}
      />
    </FormSheet>
  );
}
