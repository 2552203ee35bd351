import { CONTACT_TYPES } from '@home-care-crm/core/contacts/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTags, type ContactFilter } from '../../hooks/contacts/useContacts';
import { Chip, ChipRow } from '../common/Chip';
import { SearchField } from '../common/SearchField';
import { SelectSheet } from '../common/Select';

interface ContactFiltersProps {
  filter: ContactFilter;
  onChange: (filter: ContactFilter) => void;
}

export function ContactFilters({ filter, onChange }: ContactFiltersProps): ReactElement {
  const { t } = useTranslation();
  const tags = useTags();
  const [choosingTag, setChoosingTag] = useState(false);
  return (
    <>
      <SearchField
        placeholder={t('contacts.search')}
        value={filter.typed}
        onChangeText={typed => onChange({ ...filter, typed })}
      />
      <ChipRow>
        {[undefined, ...CONTACT_TYPES].map(type => (
          <Chip
            key={type ?? 'all'}
            label={t(`contacts.filter.${type ?? 'all'}`)}
            selected={filter.type === type}
            onPress={() => onChange({ ...filter, type })}
          />
        ))}
        {(tags.length > 0 || filter.tag !== undefined) && (
          <Chip
            label={filter.tag ?? t('contacts.tags')}
            selected={filter.tag !== undefined}
            trailingIcon="chevron-down"
            onPress={() => setChoosingTag(true)}
          />
        )}
      </ChipRow>
      <SelectSheet<string | null>
        visible={choosingTag}
        title={t('contacts.tags')}
        choices={[
          { value: null, label: t('contacts.filter.anyTag') },
          ...tags.map(tag => ({ value: tag, label: tag })),
        ]}
        value={filter.tag ?? null}
        onChange={tag => onChange({ ...filter, tag: tag ?? undefined })}
        onClose={() => setChoosingTag(false)}
      />
    </>
  );
}
