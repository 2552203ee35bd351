import type { Contact } from '@home-care-crm/core/contacts/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveContact } from '../../../hooks/contacts/useContacts';
import { toastError } from '../../common/Toasts';
import { ContactChooser } from '../ContactChooser';
import { RelationSheet } from './RelationSheet';

interface LinkPersonSheetProps {
  owner: Contact;
  onClose: () => void;
}

/** Asks who, then what the two are to each other. */
export function LinkPersonSheet({ owner, onClose }: LinkPersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const [other, setOther] = useState<Contact>();
  const add = useSaveContact(undefined);
  if (other) return <RelationSheet people={[owner, other]} onClose={onClose} />;
  return (
    <ContactChooser
      title={t('contacts.circle.link')}
      exceptId={owner.id}
      onChoose={setOther}
      onAdd={name => {
        if (!add.isPending) add.mutate({ name }, { onSuccess: setOther, onError: toastError });
      }}
      onClose={onClose}
    />
  );
}
