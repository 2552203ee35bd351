import { CONTACT_TYPES } from '@home-care-crm/core/contacts/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTags } from '../../../hooks/contacts/useContacts';
import type { Picker } from '../../../hooks/reviews/usePicker';
import { Chip, ChipRow } from '../../common/Chip';
import { SearchField } from '../../common/SearchField';
import { SelectSheet } from '../../common/Select';

const GROUPS = ['all', ...CONTACT_TYPES, 'selected'] as const;

export function PickerFilters({ picker }: { picker: Picker }): ReactElement {
  const { t } = useTranslation();
  const tags = useTags();
  const [open, setOpen] = useState<'group' | 'tag' | null>(null);
  const close = (): void => setOpen(null);
  const { list, counts, tag, chosen } = picker;
  const group = GROUPS.find(name => name === list);
  const groups = GROUPS.filter(name => name !== 'selected' || chosen.length > 0);

  function countOf(name: Picker['list']): number | undefined {
    if (name === 'selected') return chosen.length;
    return name === 'all' || tag ? undefined : (counts?.[name] ?? undefined);
  }

  return (
    <>
      <SearchField
        placeholder={t('reviews.ask.search')}
        value={picker.search}
        onChangeText={picker.setSearch}
      />
      <ChipRow>
        <Chip
          label={t('reviews.lists.ready')}
          count={countOf('ready')}
          selected={list === 'ready'}
          onPress={() => picker.showList('ready')}
        />
        <Chip
          label={t(`reviews.lists.${group ?? 'all'}`)}
          count={countOf(group ?? 'all')}
          selected={group !== undefined}
          trailingIcon="chevron-down"
          onPress={() => setOpen('group')}
        />
        {tags.length > 0 && (
          <Chip
            label={tag ?? t('reviews.ask.tags')}
            selected={tag !== undefined}
            trailingIcon="chevron-down"
            onPress={() => setOpen('tag')}
          />
        )}
      </ChipRow>
      <SelectSheet
        visible={open === 'group'}
        title={t('reviews.ask.show')}
        choices={groups.map(value => ({ value, label: t(`reviews.lists.${value}`) }))}
        value={group}
        onChange={picker.showList}
        onClose={close}
      />
      <SelectSheet
        visible={open === 'tag'}
        title={t('reviews.ask.tags')}
        choices={[
          { value: '', label: t('reviews.ask.anyTag') },
          ...tags.map(value => ({ value, label: value })),
        ]}
        value={tag ?? ''}
        onChange={value => picker.setTag(value || undefined)}
        onClose={close}
      />
    </>
  );
}
