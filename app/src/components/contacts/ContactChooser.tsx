import type { Contact } from '@home-care-crm/core/contacts/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContactSearch } from '../../hooks/contacts/useContacts';
import { NoResults } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { Row } from '../common/Row';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { ContactRow } from './ContactRow';

interface ContactChooserProps {
  title: string;
  exceptId?: string;
  onChoose: (contact: Contact) => void;
  /** Offers to add what was typed as a new contact. */
  onAdd?: (name: string) => void;
  onClose: () => void;
}

/** A sheet that finds one contact. Mount it while it is open. */
export function ContactChooser({
  exceptId,
  onChoose,
  onAdd,
  ...sheet
}: ContactChooserProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { items, query } = useContactSearch({ typed });
  const name = typed.trim();
  return (
    <Sheet
      {...sheet}
      visible
      scroll={false}
      header={
        <SearchField
          autoFocus
          placeholder={t('contacts.search')}
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      <View className="h-[400px] shrink">
        <PagedList
          joined
          query={query}
          items={items.filter(({ id }) => id !== exceptId)}
          contentContainerStyle={{ flexGrow: 1 }}
          renderRow={contact => <ContactRow contact={contact} onChoose={onChoose} />}
          empty={<NoResults />}
        />
        {onAdd && /\p{L}/u.test(name) && (
          <Row
            icon="account-plus-outline"
            label={t('contacts.addNamed', { name })}
            onPress={() => onAdd(name)}
          />
        )}
      </View>
    </Sheet>
  );
}
