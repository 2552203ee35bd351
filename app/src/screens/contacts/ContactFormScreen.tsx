import type { ContactDetail } from '@home-care-crm/core/contacts/types';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { DetailScreen } from '../../components/common/DetailScreen';
import { FormFailure } from '../../components/common/FormField';
import { Notice } from '../../components/common/Notice';
import { Awaiting } from '../../components/common/QueryView';
import { RelationSheet } from '../../components/contacts/circle/RelationSheet';
import { ContactFields } from '../../components/contacts/form/ContactFields';
import { MergeSheet } from '../../components/contacts/merge/MergeSheet';
import { useContactForm, type NextStep } from '../../hooks/contacts/useContactForm';
import { useContact } from '../../hooks/contacts/useContacts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStableCallback } from '../../hooks/useStableCallback';
import { goBack, openScreen, replaceScreen } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/routes';

interface NextStepSheetProps extends NextStep {
  saved: ContactDetail;
  /** Merged into the number's holder, as a new contact is; otherwise the holder is merged in. */
  isNew: boolean;
  onDone: (contactId: string) => void;
}

function NextStepSheet(props: NextStepSheetProps): ReactElement | null {
  const { step, holderId, saved, isNew, onDone } = props;
  const holder = useContact(holderId).data;
  const close = (): void => onDone(saved.id);
  if (step === 'link') {
    return holder ? <RelationSheet people={[saved, holder]} onClose={close} /> : null;
  }
  const [keepId, otherId] = isNew ? [holderId, saved.id] : [saved.id, holderId];
  return <MergeSheet pair={{ keepId, otherId }} onMerged={onDone} onClose={close} />;
}

function Form({ contact, phone }: { contact?: ContactDetail; phone?: string }): ReactElement {
  const { t } = useTranslation();
  const { form, clash, saveWithoutNumber, saved, next } = useContactForm(contact ?? { phone });
  useLeaveGuard(form.formState.isDirty && !saved);

  const leave = useStableCallback((contactId: string) =>
    contact ? goBack() : replaceScreen('Contact', { contactId }),
  );
  useEffect(() => {
    if (saved && !next) leave(saved.id);
  }, [saved, next, leave]);

  // With no name there is nobody to save apart from the number's holder.
  const canStandAlone = contact !== undefined || Boolean(form.getValues('name'));
  const numberNotice = clash && (
    <Notice tone="tint" text={t('contacts.form.taken', { name: clash.holderName })}>
      <View className="-mb-2 flex-row flex-wrap gap-x-5">
        {canStandAlone &&
          (['merge', 'link'] as const).map(step => (
            <Button
              key={step}
              variant="link"
              label={t(`contacts.form.${step}`)}
              onPress={() => saveWithoutNumber(step)}
            />
          ))}
        <Button
          variant="link"
          label={t('contacts.openContact')}
          onPress={() => openScreen('Contact', { contactId: clash.holderId })}
        />
      </View>
    </Notice>
  );

  return (
    <DetailScreen
      title={t(contact ? 'contacts.edit' : 'contacts.form.new')}
      footer={
        <>
          <FormFailure form={form} />
          <Button label={t('common.save')} busy={form.submitting} onPress={form.submit} />
        </>
      }
    >
      <ContactFields form={form} contact={contact} numberNotice={numberNotice} />
      {saved && next && <NextStepSheet {...next} saved={saved} isNew={!contact} onDone={leave} />}
    </DetailScreen>
  );
}

function EditForm({ contactId }: { contactId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useContact(contactId);
  if (query.data && !query.isPlaceholderData) return <Form contact={query.data} />;
  return (
    <DetailScreen title={t('contacts.edit')}>
      <Awaiting query={query} />
    </DetailScreen>
  );
}

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>): ReactElement {
  const { contactId, phone } = route.params ?? {};
  return contactId ? <EditForm contactId={contactId} /> : <Form phone={phone} />;
}
