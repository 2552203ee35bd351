import type { Contact } from '@home-care-crm/core/contacts/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NoResults } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListScreen } from '../../components/common/ListScreen';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { MenuSheet } from '../../components/common/Sheet';
import { ContactFilters } from '../../components/contacts/ContactFilters';
import { ContactRow } from '../../components/contacts/ContactRow';
import { useContactExport } from '../../hooks/contacts/useContactExport';
import { useContactSearch, type ContactFilter } from '../../hooks/contacts/useContacts';
import { useAccount } from '../../hooks/useAccount';
import { useLayout } from '../../hooks/useLayout';
import { openScreen } from '../../navigation/navigate';

const openContact = ({ id }: Contact): void => openScreen('Contact', { contactId: id });
const addContact = (): void => openScreen('ContactForm');
const importContacts = (): void => openScreen('ImportContacts');

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isDesk } = useLayout();
  const isAdmin = useAccount().user.role === 'admin';
  const [filter, setFilter] = useState<ContactFilter>({ typed: '' });
  const [showingFiles, setShowingFiles] = useState(false);
  const { query } = useContactSearch(filter);
  const exporting = useContactExport();

  const empty = Object.values(filter).some(Boolean) ? (
    <NoResults action={{ label: t('contacts.showAll'), onPress: () => setFilter({ typed: '' }) }} />
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title={t('contacts.empty')}
      hint={t('contacts.emptyHint')}
      action={{ label: t('contacts.import.title'), onPress: importContacts }}
    />
  );

  return (
    <ListScreen
      title={t('contacts.title')}
      actions={
        <>
          <IconButton
            variant="square"
            icon={isAdmin ? 'swap-vertical' : 'tray-arrow-up'}
            label={t(isAdmin ? 'contacts.files' : 'contacts.import.title')}
            onPress={isAdmin ? () => setShowingFiles(true) : importContacts}
          />
          <IconButton
            variant="accent"
            icon="account-plus-outline"
            label={t('contacts.add')}
            onPress={addContact}
          />
        </>
      }
      toolbar={
        <>
          <ContactFilters filter={filter} onChange={setFilter} />
          {exporting.isPending && <Notice text={t('contacts.export.working')} />}
        </>
      }
    >
      <PagedList
        joined
        query={query}
        renderRow={contact => (
          <ContactRow contact={contact} roomy={isDesk} onChoose={openContact} />
        )}
        empty={empty}
      />
      <MenuSheet
        visible={showingFiles}
        title={t('contacts.files')}
        actions={[
          {
            icon: 'tray-arrow-up',
            label: t('contacts.import.title'),
            hint: t('contacts.import.hint'),
            onPress: importContacts,
          },
          {
            icon: 'tray-arrow-down',
            label: t('contacts.export.title'),
            hint: t('contacts.export.hint'),
            onPress: () => exporting.mutate(),
          },
        ]}
        onClose={() => setShowingFiles(false)}
      />
    </ListScreen>
  );
}
