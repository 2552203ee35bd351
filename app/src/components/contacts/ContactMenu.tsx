import type { Contact } from '@home-care-crm/core/contacts/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteContact } from '../../hooks/contacts/useContacts';
import { useContactName } from '../../hooks/useContactName';
import { openTab } from '../../navigation/navigate';
import { askToConfirm } from '../common/Confirm';
import { IconButton } from '../common/IconButton';
import { MenuSheet } from '../common/Sheet';
import { toast } from '../common/Toasts';
import { ContactChooser } from './ContactChooser';
import { MergeSheet } from './merge/MergeSheet';

/** The button that holds a contact's rarer actions. */
export function ContactMenu({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const name = useContactName()(contact);
  const { mutateAsync: deleteContact } = useDeleteContact();
  const [open, setOpen] = useState<'menu' | 'chooser' | { otherId: string }>();
  const close = (): void => setOpen(undefined);

  async function askToDelete(): Promise<void> {
    const agreed = await askToConfirm({
      danger: true,
      icon: 'trash-can-outline',
      title: t('contacts.delete.title', { name }),
      message: t('contacts.delete.message'),
      confirmLabel: t('contacts.delete.action'),
    });
    if (!agreed) return;
    await deleteContact(contact.id);
    openTab('Contacts');
    toast(t('contacts.delete.done', { name }));
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common.more')} onPress={() => setOpen('menu')} />
      <MenuSheet
        visible={open === 'menu'}
        title={name}
        actions={[
          {
            icon: 'call-merge',
            label: t('contacts.merge.with'),
            onPress: () => setOpen('chooser'),
          },
          {
            icon: 'trash-can-outline',
            tone: 'danger',
            label: t('contacts.delete.action'),
            // A failure has been shown in a toast by now.
            onPress: () => void askToDelete().catch(close),
          },
        ]}
        onClose={close}
      />
      {open === 'chooser' && (
        <ContactChooser
          title={t('contacts.merge.with')}
          exceptId={contact.id}
          onChoose={({ id }) => setOpen({ otherId: id })}
          onClose={close}
        />
      )}
      {typeof open === 'object' && (
        <MergeSheet pair={{ keepId: contact.id, ...open }} onClose={close} />
      )}
    </>
  );
}
