import { LANGUAGES } from '@home-care-crm/core/common/language';
import type { ContactInput } from '@home-care-crm/core/contacts/schemas';
import { CONTACT_TYPES, type Contact } from '@home-care-crm/core/contacts/types';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CheckedForm } from '../../../hooks/useCheckedForm';
import { Card, RowCard } from '../../common/Card';
import { FormField } from '../../common/FormField';
import { SwitchRow } from '../../common/Toggles';
import { ChipsField } from './ChipsField';
import { OtherPhonesField } from './OtherPhonesField';
import { TagsField } from './TagsField';

interface ContactFieldsProps {
  form: CheckedForm<ContactInput>;
  contact?: Contact;
  /** Stands under the numbers. */
  numberNotice: ReactNode;
}

export function ContactFields({ form, contact, numberNotice }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const type = useController({ control, name: 'type' }).field;
  const language = useController({ control, name: 'language' }).field;
  const optOut = useController({ control, name: 'smsOptOut' }).field;
  const textedStop = contact?.optOutBy === 'contact';
  return (
    <>
      <Card className="gap-4 p-4">
        <FormField
          form={form}
          name="name"
          kind="name"
          icon="account-outline"
          label={t('contacts.form.name')}
          autoFocus={!contact?.named}
        />
        <FormField
          form={form}
          name="phone"
          kind="phone"
          icon="phone-outline"
          label={t('contacts.phone')}
        />
        <OtherPhonesField form={form} />
        {numberNotice}
        <FormField
          form={form}
          name="email"
          kind="email"
          icon="email-outline"
          label={t('contacts.email')}
        />
      </Card>
      <Card className="gap-4 p-4">
        <ChipsField
          label={t('contacts.form.type')}
          values={CONTACT_TYPES}
          labelOf={value => t(`common.contactType.${value}`)}
          value={type.value}
          onChange={type.onChange}
        />
        <TagsField control={control} />
        <ChipsField
          label={t('contacts.form.language')}
          values={LANGUAGES}
          labelOf={value => t(`common.language.${value}`)}
          value={language.value}
          onChange={language.onChange}
        />
      </Card>
      <RowCard>
        <SwitchRow
          icon="message-off-outline"
          label={t('contacts.optedOut')}
          hint={t(textedStop ? 'contacts.optedOutBy.contact' : 'contacts.form.optOutHint')}
          disabled={textedStop}
          checked={textedStop || Boolean(optOut.value)}
          onChange={optOut.onChange}
        />
      </RowCard>
    </>
  );
}
