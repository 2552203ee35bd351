import { INBOX_FILTERS, type InboxView } from '@home-care-crm/core/conversations/inboxView';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInboxCounts } from '../../hooks/inbox/useInboxCounts';
import { isNarrowed } from '../../hooks/inbox/useInboxRequest';
import { Chip, ChipRow } from '../common/Chip';

interface FilterChipsProps {
  view: InboxView;
  onChange: (view: InboxView) => void;
}

export function FilterChips({ view, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const counts = useInboxCounts();
  const { status, channel, type } = view;
  const removable = (name: string, removed: Partial<InboxView>): ReactElement => (
    <Chip
      selected
      label={name}
      aria-label={t('inbox.filters.remove', { name })}
      trailingIcon="close"
      onPress={() => onChange({ ...view, ...removed })}
    />
  );

  return (
    <ChipRow wrap={isNarrowed(view)}>
      {status !== 'open' && removable(t(`inbox.folder.${status}`), { status: 'open' })}
      {channel && removable(t(`common.channel.${channel}`), { channel: undefined })}
      {type && removable(t(`common.contactType.${type}`), { type: undefined })}
      {INBOX_FILTERS.map(filter => (
        <Chip
          key={filter}
          label={t(`inbox.filter.${filter}`)}
          // The counts are of the whole open inbox, and would mislead beside a narrower list.
          count={filter === 'all' || isNarrowed(view) ? undefined : counts[filter]}
          selected={filter === view.filter}
          onPress={() => onChange({ ...view, filter })}
        />
      ))}
    </ChipRow>
  );
}
